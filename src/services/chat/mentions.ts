// In a draft a mention reads "@Name". In a message it is "@" alone, at an offset
// in code points, and the name is looked up when the message is shown.
import type {Mention, Person} from '../api/api.gen';

/** `start` and `end` are UTF-16 indexes, as a text input reports them. */
export interface TextRange {
  start: number;
  end: number;
}

export interface DraftText {
  text: string;
  /** In text order. */
  mentions: (TextRange & {userId: string})[];
}

export interface MentionQuery extends TextRange {
  /** What follows the "@". */
  term: string;
}

/** An "@" that is not inside an email address, and the rest of its line. */
const QUERY_PATTERN = /(?<!\w)[@＠](?!\s)([^@＠\n]{0,60})$/;

/** The lengths of the common start and the common end of two texts. They may overlap. */
const compareTexts = (first: string, second: string) => {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  let suffixLength = 0;
  while (
    prefixLength < maxLength &&
    first[prefixLength] === second[prefixLength]
  ) {
    prefixLength += 1;
  }
  while (
    suffixLength < maxLength &&
    first.at(-1 - suffixLength) === second.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {prefixLength, suffixLength, maxLength};
};

/** The index in `text` at which the edit of `previousText` ended. */
export const findEditEnd = (previousText: string, text: string) => {
  const {prefixLength, suffixLength, maxLength} = compareTexts(
    previousText,
    text,
  );
  return text.length - Math.min(suffixLength, maxLength - prefixLength);
};

/** Moves the mentions with the edit. One whose name was edited becomes plain text. */
export const editDraftText = (draft: DraftText, text: string): DraftText => {
  const {prefixLength, suffixLength} = compareTexts(draft.text, text);
  const shift = text.length - draft.text.length;
  const leading = draft.mentions.filter(({end}) => end <= prefixLength);
  const trailing = draft.mentions
    .slice(leading.length)
    .filter(({start}) => start >= draft.text.length - suffixLength)
    .map(({userId, start, end}) => ({
      userId,
      start: start + shift,
      end: end + shift,
    }))
    .filter(({start}) => start >= (leading.at(-1)?.end ?? 0));
  return {text, mentions: [...leading, ...trailing]};
};

/** The mention that is being typed before `cursorIndex`, if any. */
export const findMentionQuery = (
  draft: DraftText,
  cursorIndex: number,
): MentionQuery | null => {
  const match = QUERY_PATTERN.exec(draft.text.slice(0, cursorIndex));
  if (!match || draft.mentions.some(({start}) => start === match.index)) {
    return null;
  }
  const start = match.index;
  return {start, end: start + match[0].length, term: match[1] ?? ''};
};

const normalizeName = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();

/** Ignores case, accents and spaces. Names that start with `term` come first. */
export const searchPeople = (people: Person[], term: string) =>
  people
    .map(person => ({
      person,
      index: normalizeName(person.displayName ?? '').indexOf(
        normalizeName(term),
      ),
    }))
    .filter(({index}) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({person}) => person);

/** Replaces `range` with the person's name and a space. */
export const insertMention = (
  {text, mentions}: DraftText,
  range: TextRange,
  person: Person,
): DraftText => {
  const label = `@${person.displayName}`;
  const remainder = text.slice(range.end).replace(/^ /, '');
  const newText = `${text.slice(0, range.start)}${label} ${remainder}`;
  const shift = newText.length - text.length;
  return {
    text: newText,
    mentions: [
      ...mentions.filter(({end}) => end <= range.start),
      {userId: person.id, start: range.start, end: range.start + label.length},
      ...mentions
        .filter(({start}) => start >= range.end)
        .map(mention => ({
          ...mention,
          start: mention.start + shift,
          end: mention.end + shift,
        })),
    ],
  };
};

/** The trimmed text and the mentions in the form that the server takes. */
export const encodeDraftText = (draft: DraftText) => {
  const mentions: Mention[] = [];
  let text = '';
  let index = 0;
  for (const {userId, start, end} of draft.mentions) {
    text = (text + draft.text.slice(index, start)).trimStart();
    mentions.push({userId, offset: [...text].length});
    text += '@';
    index = end;
  }
  return {text: (text + draft.text.slice(index)).trim(), mentions};
};
