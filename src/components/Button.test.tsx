import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

test('shows progress and ignores presses while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
});
