/**
 * Importing this module registers `window.loadSampleData(yearCount)`, for scripts that run the app
 * at phone width, without the control panel. It needs no reload, and leaves the app on Today.
 *
 * @example
 * await page.evaluate(() => window.loadSampleData(1));
 */
import { useState, type ReactElement } from 'react';

import { deleteErasedStores } from '@/storage/encryptedStore';

import { loadSampleData } from '../../sampleData/loadSampleData';
import type { PreviewDevice } from '../previewDevice';

const SAMPLE_SETS = [
  { label: 'Load one year', yearCount: 1 },
  { label: 'Load ten years', yearCount: 10 },
];

async function replaceRecords(
  { adapters, services }: PreviewDevice,
  yearCount: number,
): Promise<void> {
  await services.connection.open();
  await services.connection.erase();
  // The app deletes an erased store at its next launch, but localStorage has no room for both.
  deleteErasedStores(adapters);
  loadSampleData(services, { yearCount });
  await services.pro.refreshOwnership();
}

window.loadSampleData = async (yearCount) => {
  if (!window.previewDevice) throw new Error('window.previewDevice is absent at workbench width');
  await replaceRecords(window.previewDevice, yearCount);
};

export function SampleDataControls({ device }: { device: PreviewDevice }): ReactElement {
  const [isLoading, setIsLoading] = useState(false);
  const [message, setMessage] = useState('Replaces the records on this device.');

  async function loadSampleSet(yearCount: number): Promise<void> {
    setIsLoading(true);
    setMessage('Loading…');
    try {
      await replaceRecords(device, yearCount);
      device.restart();
    } catch (error) {
      setIsLoading(false);
      setMessage(`Loading failed. ${String(error)}`);
    }
  }

  return (
    <section>
      <h2>Sample data</h2>
      {SAMPLE_SETS.map(({ label, yearCount }) => (
        <button key={label} disabled={isLoading} onClick={() => loadSampleSet(yearCount)}>
          {label}
        </button>
      ))}
      <p role="status">{message}</p>
    </section>
  );
}
