import { useConfirm } from '@/components/feedback/DialogProvider';
import { useServices } from '@/stores/useServices';

export function useOpenHealthApp(): () => void {
  const { healthApp } = useServices().healthImport;
  const confirm = useConfirm();
  return () => {
    healthApp.open().catch(() =>
      confirm({
        title: `${healthApp.name} didn’t open`,
        body: 'Look for it in your phone’s settings or app store.',
        confirmLabel: 'OK',
        cancelLabel: null,
      }),
    );
  };
}
