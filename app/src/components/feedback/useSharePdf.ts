import { useMutation } from '@tanstack/react-query';

import { useShowMessage } from './useShowMessage';

/** Tracks `sharePdf`, which opens the share sheet, and tells the user if it fails. */
export function useSharePdf(sharePdf: () => Promise<void>): {
  startSharing(): void;
  isSharing: boolean;
} {
  const showMessage = useShowMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: sharePdf,
    // A cached mutation would keep the document's data in memory.
    gcTime: 0,
    onError(error) {
      console.warn('Sharing a PDF failed', error);
      showMessage({
        title: 'The PDF didn’t open',
        body: 'Your phone may be out of storage. Free up some space and try again.',
      });
    },
  });
  return { startSharing: () => mutate(), isSharing: isPending };
}
