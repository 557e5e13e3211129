import {
  editDraftText,
  encodeDraftText,
  findMentionQuery,
  insertMention,
  searchPeople,
} from './mentions';

const createPerson = (id, displayName) => ({id, status: 'active', displayName});
const LI = createPerson('li', '李 明');
const ZOE = createPerson('zoe', 'Zoë Adams');

const addMention = (draft, typedText, person) => {
  const typed = editDraftText(draft, draft.text + typedText);
  return insertMention(
    typed,
    findMentionQuery(typed, typed.text.length),
    person,
  );
};
const createDraft = (typedText, person) =>
  addMention({text: '', mentions: []}, typedText, person);

test.each([
  ['@', ''],
  ['hi @Zoë A', 'Zoë A'],
  ['你好@李', '李'],
  ['＠李', '李'],
  ['zoe@example', undefined],
  ['meet @ seven', undefined],
  ['@Zoë\nnext line', undefined],
])('the mention query of %j is %j', (text, term) => {
  expect(findMentionQuery({text, mentions: []}, text.length)?.term).toBe(term);
});

test('a chosen mention is not a query', () => {
  const draft = createDraft('@', ZOE);
  expect(findMentionQuery(draft, draft.text.length)).toBeNull();
});

test.each([
  ['zoe', ZOE],
  ['ADA', ZOE],
  ['李明', LI],
])('searching for %j finds one person', (term, person) => {
  expect(searchPeople([LI, ZOE], term)).toEqual([person]);
});

test('offsets count code points of the trimmed text', () => {
  expect(encodeDraftText(createDraft('  💪🏽 @李', LI))).toEqual({
    text: '💪🏽 @',
    mentions: [{userId: 'li', offset: 3}],
  });
});

test('two people with one name keep their own ids', () => {
  const namesake = createPerson('other', ZOE.displayName);
  const draft = addMention(createDraft('@', ZOE), 'and @', namesake);
  expect(encodeDraftText(draft)).toEqual({
    text: '@ and @',
    mentions: [
      {userId: 'zoe', offset: 0},
      {userId: 'other', offset: 6},
    ],
  });
});

test.each([
  ['before it', 'Hey @Zoë Adams ', 4],
  ['that starts like it', '@@Zoë Adams ', 1],
  ['after it', '@Zoë Adams, hi', 0],
])('a mention follows an edit %s', (_description, text, offset) => {
  const edited = editDraftText(createDraft('@', ZOE), text);
  expect(encodeDraftText(edited).mentions).toEqual([{userId: 'zoe', offset}]);
});

test('an edited name becomes plain text', () => {
  const edited = editDraftText(createDraft('@', ZOE), '@Zoë Adam');
  expect(encodeDraftText(edited)).toEqual({text: '@Zoë Adam', mentions: []});
});
