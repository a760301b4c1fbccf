import { useShowToast } from '@/components/feedback/useShowToast';
import { useServices } from '@/stores/useServices';

interface SystemSettingsLinks {
  openNotificationSettings(): void;
  openExactAlarmSettings(): void;
}

/** Each function tells the user if the system refuses the link. */
export function useOpenSystemSettings(): SystemSettingsLinks {
  const { notifications } = useServices().reminders;
  const showToast = useShowToast();

  function reportFailure(error: unknown): void {
    console.warn('Opening the system settings failed', error);
    showToast('That didn’t open. Find Sorrel in your phone’s settings.');
  }

  return {
    openNotificationSettings: () => void notifications.openSettings().catch(reportFailure),
    openExactAlarmSettings: () => void notifications.openExactAlarmSettings().catch(reportFailure),
  };
}
