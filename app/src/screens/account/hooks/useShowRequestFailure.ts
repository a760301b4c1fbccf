import { useShowMessage } from '@/components/feedback/useShowMessage';
import { describeRequestFailure, formatFailure } from '@/domain/account/requestFailure';

/** Returns a function that shows a dialog with `title`, the cause of `error` and the next step. */
export function useShowRequestFailure(): (title: string, error: Error) => void {
  const showMessage = useShowMessage();
  return (title, error) =>
    showMessage({ title, body: formatFailure(describeRequestFailure(error)) });
}
