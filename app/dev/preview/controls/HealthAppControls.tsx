import type { PreviewDevice } from '../previewDevice';

export function HealthAppControls(_: { device: PreviewDevice }): null {
  return null;
}
