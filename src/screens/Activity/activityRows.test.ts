import {buildActivityRows} from './activityRows';

const createItem = (id, day, selfie) => ({
  id,
  createdAt: new Date(2027, 0, day, 12).toISOString(),
  selfie,
});

test('each day starts with its title', () => {
  const rows = buildActivityRows([
    createItem('a', 8),
    createItem('b', 8),
    createItem('c', 7),
  ]);

  expect(rows.map(row => row.type)).toEqual([
    'day',
    'event',
    'event',
    'day',
    'event',
  ]);
});

test('a selfie splits the events of a day into two cards', () => {
  const rows = buildActivityRows([
    createItem('a', 8),
    createItem('b', 8),
    createItem('c', 8, {}),
    createItem('d', 8),
  ]);

  expect(rows.slice(1)).toMatchObject([
    {isFirst: true, isLast: false},
    {isFirst: false, isLast: true},
    {type: 'selfie'},
    {isFirst: true, isLast: true},
  ]);
});
