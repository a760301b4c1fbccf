import type { PreviewDevice } from '../previewDevice';

export function SampleDataControls(_: { device: PreviewDevice }): null {
  return null;
}
