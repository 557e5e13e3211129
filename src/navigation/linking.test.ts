import {parseDeepLink} from './linking';

test.each([
  ['sweatproof://invite/K7M2QX', 'invite', {code: 'K7M2QX'}],
  ['Sweatproof://invite/K7M2QX/?code=OTHER#top', 'invite', {code: 'K7M2QX'}],
  ['sweatproof://leagues/a', 'league', {leagueId: 'a'}],
  [
    'sweatproof://leagues/a/messages/b',
    'message',
    {leagueId: 'a', messageId: 'b'},
  ],
  ['sweatproof://requests/a', 'request', {requestId: 'a'}],
  ['sweatproof://selfies/a', 'selfie', {selfieId: 'a'}],
])('parses %s', (url, name, params) => {
  expect(parseDeepLink(url)).toEqual({name, params});
});

test.each([
  'sweatproof://',
  'sweatproof://settings',
  'sweatproof://selfies',
  'sweatproof://selfie',
  'sweatproof://leagues/a/other',
  'sweatproof://invite/%E0%A4%A',
  'app.sweatproof:/oauth?code=1',
  'https://example.com/selfies/a',
])('ignores %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
