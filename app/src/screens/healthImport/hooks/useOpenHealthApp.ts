import { useShowMessage } from '@/components/feedback/useShowMessage';
import { useServices } from '@/stores/useServices';

export function useOpenHealthApp(): () => void {
  const { healthApp } = useServices().healthImport;
  const showMessage = useShowMessage();
  return () => {
    healthApp.open().catch(() =>
      showMessage({
        title: `${healthApp.name} didn’t open`,
        body: 'Look for it in your phone’s settings or app store.',
      }),
    );
  };
}
