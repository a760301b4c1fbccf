import { useMutation } from '@tanstack/react-query';

import { useConfirm } from '@/components/feedback/DialogProvider';

/** Tracks `sharePdf`, which opens the share sheet, and tells the user if it fails. */
export function useSharePdf(sharePdf: () => Promise<void>): {
  startSharing(): void;
  isSharing: boolean;
} {
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: sharePdf,
    onError(error) {
      console.warn('Sharing a recipe PDF failed', error);
      void confirm({
        title: 'The PDF didn’t open',
        body: 'Your phone may be out of storage. Free up some space and try again.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    },
  });
  return { startSharing: () => mutate(), isSharing: isPending };
}
