import type { PreviewDevice } from '../previewDevice';

export function BillingControls(_: { device: PreviewDevice }): null {
  return null;
}
