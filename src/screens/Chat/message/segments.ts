import {find} from 'linkifyjs';
import type {Mention, Person, Quote} from '../../../services/api';
import {formatName} from '../../../utils/text';

export type Segment =
  | {type: 'text'; text: string}
  | {type: 'mention'; text: string; userId: string}
  | {type: 'link'; text: string; url: string};

interface MessageBody {
  text?: string;
  mentions?: Mention[];
}

type GetPerson = (personId: string) => Person;

const splitLinks = (text: string) => {
  const segments: Segment[] = [];
  let index = 0;
  for (const link of find(text, 'url', {defaultProtocol: 'https'})) {
    if (/^https?:\/\//i.test(link.href)) {
      segments.push(
        {type: 'text', text: text.slice(index, link.start)},
        {type: 'link', text: link.value, url: link.href},
      );
      index = link.end;
    }
  }
  segments.push({type: 'text', text: text.slice(index)});
  return segments;
};

/** Splits a message into plain text, web links and mentions with their current names. */
export const splitSegments = (
  {text = '', mentions = []}: MessageBody,
  getPerson: GetPerson,
) => {
  const characters = [...text];
  const segments: Segment[] = [];
  let index = 0;
  for (const {userId, offset} of mentions) {
    segments.push(...splitLinks(characters.slice(index, offset).join('')), {
      type: 'mention',
      text: `@${formatName(getPerson(userId))}`,
      userId,
    });
    index = offset + 1;
  }
  segments.push(...splitLinks(characters.slice(index).join('')));
  return segments.filter(segment => segment.text !== '');
};

export const joinSegments = (segments: Segment[]) =>
  segments.map(({text}) => text).join('');

/** A message with neither text nor a photo lost its photo when its sender's account was deleted. */
export const describeContent = (text: string, hasImage: boolean) =>
  text || (hasImage ? 'Photo' : 'Photo removed');

/** `quote` is undefined when the original is not loaded. */
export const describeQuote = (
  quote: Quote | undefined,
  getPerson: GetPerson,
) => {
  switch (quote?.state) {
    case 'visible':
      return describeContent(
        joinSegments(splitSegments(quote, getPerson)),
        quote.hasImage ?? false,
      );
    case 'deleted':
      return 'Message deleted';
    case 'hidden':
      return 'Message hidden';
    default:
      return 'An earlier message';
  }
};

/** One to three emoji: flags, keycaps, skin tones and ZWJ sequences count as one. */
const EMOJI_ONLY_PATTERN =
  /^(?:(?:[\u{1F1E6}-\u{1F1FF}]{2}|[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*) ?){1,3}$/u;

export const isEmojiOnly = (text: string) => EMOJI_ONLY_PATTERN.test(text);
