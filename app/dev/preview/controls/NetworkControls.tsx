import { useState, type ReactElement } from 'react';

import type { PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

export function NetworkControls({ device }: { device: PreviewDevice }): ReactElement {
  const [outcome, setOutcome] = useState('');

  function runBackgroundCheck(): void {
    setOutcome('Checking…');
    device.runBackgroundCheck().then(
      () => setOutcome('Check finished'),
      () => setOutcome('Check failed'),
    );
  }

  return (
    <section>
      <h2>Network</h2>
      <Checkbox
        label="Go offline"
        isInitiallyChecked={!device.adapters.network.isOnline()}
        onChange={device.setOffline}
      />
      <button onClick={runBackgroundCheck}>Run background check</button>
      <output>{outcome}</output>
    </section>
  );
}
