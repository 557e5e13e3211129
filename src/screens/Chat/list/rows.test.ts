import {JONAS, MAYA} from '../../../../dev/testing/factories';
import {FakeChat} from '../../../../dev/testing/FakeChat';
import {buildRows} from './rows';

const createMessages = (...items) => {
  const chat = new FakeChat();
  return items.map(
    ([sender, time]) =>
      chat.send(sender, 'text', {createdAt: `2027-01-${time}:00`}).message,
  );
};

const listFlags = (messages, name, firstUnreadId) =>
  buildRows(messages, [], MAYA.id, firstUnreadId).map(row => row[name]);

test('a group ends at another sender or after five minutes', () => {
  const messages = createMessages(
    [JONAS, '08T07:00'],
    [JONAS, '08T07:05'],
    [JONAS, '08T07:11'],
    [MAYA, '08T07:11'],
  );
  expect(listFlags(messages, 'endsGroup')).toEqual([false, true, true, true]);
});

test('the unread divider starts a group', () => {
  const messages = createMessages([JONAS, '08T07:00'], [JONAS, '08T07:01']);
  expect(listFlags(messages, 'startsGroup', messages[1].id)).toEqual([
    true,
    true,
  ]);
});

test('a day starts at the device’s midnight', () => {
  const messages = createMessages(
    [JONAS, '07T00:00'],
    [JONAS, '07T23:59'],
    [JONAS, '08T00:00'],
  );
  expect(listFlags(messages, 'startsDay')).toEqual([true, false, true]);
});
