import {useRef, useState} from 'react';
import {showErrorToast} from '../utils/toast';

export type PressHandler = () => unknown;

/**
 * Wraps a press handler that may return a promise. While the promise is pending
 * further presses are ignored, and a rejection is shown as a toast.
 */
export const useAsyncPress = (onPress: PressHandler | undefined) => {
  const [isPending, setIsPending] = useState(false);
  // State would let a second press through before the next render.
  const isPendingRef = useRef(false);

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    await result.catch(showErrorToast);
    isPendingRef.current = false;
    setIsPending(false);
  };
  return {isPending, handlePress};
};
