import { useCallback, useRef } from 'react';

const DOUBLE_TAP_MILLISECONDS = 600;

/**
 * Returns a function that calls `handlePress`, unless it did so within the time of a double tap.
 * Use it where the second tap would reach a closing form, or a row that moved under the finger.
 */
export function useSinglePress(): (handlePress: () => void) => void {
  const isBlockedRef = useRef(false);
  return useCallback((handlePress) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    // The outer timer fires after the render, so a slow render does not use up the interval.
    setTimeout(() => {
      setTimeout(() => {
        isBlockedRef.current = false;
      }, DOUBLE_TAP_MILLISECONDS);
    });
    handlePress();
  }, []);
}
