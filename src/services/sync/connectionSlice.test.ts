import {connectionSlice, serverReached} from './connectionSlice';

const TEN_MINUTES = 600_000;

const getOffset = (clockOffset, contact) =>
  connectionSlice.reducer(
    {...connectionSlice.getInitialState(), clockOffset},
    serverReached(contact),
  ).clockOffset;

test.each([TEN_MINUTES, -TEN_MINUTES])(
  'finds an offset of %i ms to within the round trip',
  offset => {
    const contact = {sentAt: 1000, serverTime: 1050 + offset, receivedAt: 1100};

    expect(Math.abs(getOffset(0, contact) - offset)).toBeLessThanOrEqual(100);
  },
);

test('a slow response leaves a correct offset unchanged', () => {
  const contact = {
    sentAt: 1000,
    serverTime: 1050 + TEN_MINUTES,
    receivedAt: 61_000,
  };

  expect(getOffset(TEN_MINUTES, contact)).toBe(TEN_MINUTES);
});

test('a frame that was delivered late leaves the offset unchanged', () => {
  expect(getOffset(0, {serverTime: 1000, receivedAt: 90_000})).toBe(0);
});
