import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {Provider} from 'react-redux';
import {lightTheme} from '../theme';
import {Countdown} from './Countdown';

const renderCountdown = ({remainingTime, clockOffset = 0}) => {
  const endsAt = new Date(Date.now() + remainingTime).toISOString();
  const Parent = jest.fn(() => (
    <Countdown endsAt={endsAt} variant="body" color="onSurface" />
  ));
  render(
    <Provider
      store={configureStore({reducer: () => ({connection: {clockOffset}})})}>
      <PaperProvider theme={lightTheme}>
        <Parent />
      </PaperProvider>
    </Provider>,
  );
  return Parent;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a tick re-renders only the countdown', () => {
  const Parent = renderCountdown({remainingTime: 900_000});

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('14:57')).toBeOnTheScreen();
  expect(Parent).toHaveBeenCalledTimes(1);
});

test('counts in server time on a phone that is ten minutes slow', () => {
  renderCountdown({remainingTime: 900_000, clockOffset: 600_000});

  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('announces a threshold once', () => {
  renderCountdown({remainingTime: 302_000});

  act(() => jest.advanceTimersByTime(2000));
  act(() => jest.advanceTimersByTime(2000));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['5 minutes left to send your selfie'],
  ]);
});
