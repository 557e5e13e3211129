import {
  countCharacters,
  createTextSchema,
  formatFirstName,
  formatName,
  getInitials,
} from './text';

test.each([
  ['  Maya \n', 4],
  ['💪💪', 2],
  ['李 明', 3],
  ['\u00a0\ufeff', 0],
])('counts %j as %i code points after trimming', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ['💪'.repeat(30), true],
  [` ${'a'.repeat(30)} `, true],
  ['a'.repeat(31), false],
])('checks %j against a limit of 30', (text, expected) => {
  expect(createTextSchema(30).isValidSync(text)).toBe(expected);
});

test('a name of invisible characters is missing', () => {
  expect(createTextSchema(30).required().isValidSync('\u200b\u3164 ')).toBe(
    false,
  );
});

test.each([
  [{status: 'active', displayName: 'Maya Okafor'}, 'Maya Okafor', 'Maya'],
  [{status: 'former'}, 'Former member', 'Former member'],
  [{status: 'deleted'}, 'Deleted user', 'Deleted user'],
])('names %j', (person, expectedName, expectedFirstName) => {
  expect([formatName(person), formatFirstName(person)]).toEqual([
    expectedName,
    expectedFirstName,
  ]);
});

test.each([
  ['maya okafor jr', 'MO'],
  ['🇬🇧 Nina', 'N'],
  ['💪', '💪'],
  ['李', '李'],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
