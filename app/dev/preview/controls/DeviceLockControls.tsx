import type { ReactElement } from 'react';

import type { AuthenticationResult } from '@/platform/deviceLock';

import type { PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

const RESULT_LABELS: Record<AuthenticationResult, string> = {
  authenticated: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  noPasscode: 'Finds no passcode',
};

export function DeviceLockControls({ device }: { device: PreviewDevice }): ReactElement {
  const { appLifecycle, deviceLock } = device.adapters;
  return (
    <section>
      <h2>App lock</h2>
      <label>
        The unlock prompt
        <select
          defaultValue={deviceLock.getResult()}
          onChange={({ target }) => deviceLock.setResult(target.value as AuthenticationResult)}
        >
          {Object.entries(RESULT_LABELS).map(([result, label]) => (
            <option key={result} value={result}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Checkbox
        label="App is in the background"
        onChange={(isInBackground) =>
          isInBackground ? appLifecycle.emitBackground() : appLifecycle.emitForeground()
        }
      />
    </section>
  );
}
