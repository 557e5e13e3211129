import {useEffect, useReducer} from 'react';
import {useAppSelector} from '../core/hooks';

/** The server's current time. Re-renders the caller every `interval` milliseconds. */
export const useServerTime = (interval: number) => {
  // Rounding keeps small corrections of the offset from causing a render.
  // Rounding up keeps a countdown from showing more time than there is.
  const offsetSeconds = useAppSelector(state =>
    Math.ceil(state.connection.clockOffset / 1000),
  );
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, interval);
    return () => clearInterval(timer);
  }, [interval]);
  return Date.now() + offsetSeconds * 1000;
};
