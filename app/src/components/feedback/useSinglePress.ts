import { useCallback, useRef } from 'react';

const DOUBLE_TAP_MILLISECONDS = 600;

/**
 * Returns a function that calls `handlePress`, unless it did so within the time of a double tap.
 * Use it where the second tap would reach a closing form, or a row that moved under the finger.
 */
export function useSinglePress(): (handlePress: () => void) => void {
  const lastPressTimeRef = useRef(-Infinity);
  return useCallback((handlePress) => {
    const time = performance.now();
    if (time - lastPressTimeRef.current < DOUBLE_TAP_MILLISECONDS) return;
    lastPressTimeRef.current = time;
    handlePress();
  }, []);
}
