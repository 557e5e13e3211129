import {isEmojiOnly, splitSegments} from './segments';

const listUrls = text =>
  splitSegments({text}, jest.fn())
    .filter(({type}) => type === 'link')
    .map(({url}) => url);

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['http://example.com', ['http://example.com']],
  ['example.com', ['https://example.com']],
  ['ftp://example.com', []],
  ['file:///notes.txt', []],
  ['sweatproof://invite/K7M2QX', []],
  ['maya@example.com', []],
])('the links of %j are %j', (text, urls) => {
  expect(listUrls(text)).toEqual(urls);
});

test.each([
  [{status: 'active', displayName: 'Jonas'}, '@Jonas'],
  [{status: 'former'}, '@Former member'],
  [{status: 'deleted'}, '@Deleted user'],
])('a mention of %j reads %j', (person, text) => {
  const body = {text: '👀 @ at @ 7', mentions: [{userId: 'id', offset: 2}]};
  expect(splitSegments(body, () => person)).toEqual([
    {type: 'text', text: '👀 '},
    {type: 'mention', text, userId: 'id'},
    {type: 'text', text: ' at @ 7'},
  ]);
});

test.each([
  ['🔥', true],
  ['👍🏽 👨‍👩‍👧🇵🇹', true],
  ['1️⃣', true],
  ['🔥🔥🔥🔥', false],
  ['7', false],
  ['ok 🔥', false],
])('isEmojiOnly(%j) is %j', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});
