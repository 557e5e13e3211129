import {readFileSync} from 'node:fs';
import {TEXT_LIMITS} from './text';

const contract = readFileSync('server/api/openapi.yaml', 'utf8');

test.each([
  ['displayName', 'UserUpdate'],
  ['leagueName', 'LeagueInput'],
  ['rejectionReason', 'ReviewInput'],
  ['comment', 'CommentInput'],
  ['reportNote', 'ReportInput'],
  ['message', 'MessageInput'],
])('the limit of %s equals that of %s in openapi.yaml', (name, schemaName) => {
  const [, limit] = contract.match(
    new RegExp(`\\n    ${schemaName}:[^]*?(\\d+) code points`),
  );

  expect(TEXT_LIMITS[name]).toBe(Number(limit));
});
