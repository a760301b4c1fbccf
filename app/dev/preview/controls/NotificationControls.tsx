import type { PreviewDevice } from '../previewDevice';

export function NotificationControls(_: { device: PreviewDevice }): null {
  return null;
}
