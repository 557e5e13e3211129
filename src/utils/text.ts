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

export const createTextSchema = (maxLength: number) =>
  yup
    .string()
    .trim()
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

export const getFirstName = (displayName: string) =>
  displayName.split(' ')[0] ?? displayName;

/** For a sentence beside the person's avatar or photo. */
export const formatFirstName = (person: Person) =>
  person.displayName ? getFirstName(person.displayName) : formatName(person);

/** "You" for the viewer, and otherwise the person's name. */
export const formatSubject = (person: Person, viewerId: string) =>
  person.id === viewerId ? 'You' : formatName(person);

export const getInitials = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
