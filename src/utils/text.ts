import * as yup from 'yup';
import type {Person} from '../services/api';

/** The server's text limits, in code points after trimming. */
export const TEXT_LIMITS = {
  displayName: 30,
  leagueName: 40,
  rejectionReason: 200,
  comment: 500,
  reportNote: 500,
  message: 2000,
};

/** Counts as the server does. `length` would count an emoji as two. */
export const countCharacters = (text: string) => [...text.trim()].length;

/** Whether the text has no visible character, which the server refuses. */
export const isBlank = (text: string) =>
  !/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

export const createTextSchema = (maxLength: number) =>
  yup
    .string()
    .transform((text: string) => (isBlank(text) ? '' : text.trim()))
    .test(
      'maxLength',
      `Keep it to ${maxLength} characters.`,
      (text = '') => countCharacters(text) <= maxLength,
    );

export const pluralize = (
  count: number,
  singular: string,
  plural = `${singular}s`,
) => (count === 1 ? singular : plural);

export const formatCount = (count: number, singular: string, plural?: string) =>
  `${count} ${pluralize(count, singular, plural)}`;

export const formatName = (person: Person | undefined) =>
  person?.displayName ??
  (person?.status === 'deleted' ? 'Deleted user' : 'Former member');

/** The words of a name without any decoration, such as a leading emoji. */
const listWords = (name: string) => {
  const words = name.split(/\s+/).filter(word => /\p{L}/u.test(word));
  return words.length > 0 ? words : [name];
};

export const getFirstName = (displayName: string) =>
  listWords(displayName)[0] ?? displayName;

/** For a sentence beside the person's avatar or photo. */
export const formatFirstName = (person: Person) =>
  person.displayName ? getFirstName(person.displayName) : formatName(person);

/** "You" for the viewer, and otherwise the person's name. */
export const formatSubject = (person: Person, viewerId: string) =>
  person.id === viewerId ? 'You' : formatName(person);

export const getInitials = (name: string) =>
  listWords(name)
    .slice(0, 2)
    .map(word => word.match(/\p{L}/u)?.[0] ?? [...word][0])
    .join('')
    .toUpperCase();
