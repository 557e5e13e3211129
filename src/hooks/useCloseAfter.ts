import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Returns a function that runs a sheet's action and calls `onClose` once it has
 * succeeded. If the sheet closes first, `onClose` is called then instead, since
 * by the time of a slow response it may close another sheet.
 */
export const useCloseAfter = (isOpen: boolean, onClose: () => void) => {
  const pendingRunRef = useRef<symbol>(undefined);

  const closePendingRun = useEffectEvent(() => {
    if (pendingRunRef.current) {
      pendingRunRef.current = undefined;
      onClose();
    }
  });
  useEffect(() => {
    if (!isOpen) {
      closePendingRun();
    }
  }, [isOpen]);

  return async (action: () => unknown) => {
    const run = Symbol('run');
    pendingRunRef.current = run;
    try {
      await action();
      if (pendingRunRef.current === run) {
        onClose();
      }
    } finally {
      if (pendingRunRef.current === run) {
        pendingRunRef.current = undefined;
      }
    }
  };
};
