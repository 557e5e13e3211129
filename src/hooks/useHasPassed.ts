import {useEffect, useReducer} from 'react';
import {useAppSelector} from '../core/hooks';

/** Whether server time has reached `instant`. Re-renders the caller when it does. */
export const useHasPassed = (instant: string) => {
  const clockOffset = useAppSelector(state => state.connection.clockOffset);
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingTime = Date.parse(instant) - Date.now() - clockOffset;
  useEffect(() => {
    if (remainingTime > 0) {
      const timer = setTimeout(rerender, remainingTime);
      return () => clearTimeout(timer);
    }
  });
  return remainingTime <= 0;
};
