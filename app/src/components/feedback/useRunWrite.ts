import { useCallback } from 'react';

import { StorageError } from '@/storage/storageError';

import { useShowMessage } from './useShowMessage';

/**
 * Returns a function that runs a synchronous `write` and tells the user if it throws.
 * Put what follows a successful write, such as closing a form, inside `write`.
 */
export function useRunWrite(): (write: () => void) => void {
  const showMessage = useShowMessage();
  return useCallback(
    (write) => {
      try {
        write();
      } catch (error) {
        console.warn('A store write failed', error);
        showMessage({
          title: 'That didn’t save',
          body:
            error instanceof StorageError
              ? 'Sorrel can’t read part of your record, so it has left that part as it is. Restart the app and try again.'
              : 'Your phone may be out of storage. Free up some space and try again.',
        });
      }
    },
    [showMessage],
  );
}
