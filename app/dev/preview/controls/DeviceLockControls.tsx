import type { PreviewDevice } from '../previewDevice';

export function DeviceLockControls(_: { device: PreviewDevice }): null {
  return null;
}
