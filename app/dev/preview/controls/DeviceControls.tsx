import type { ReactElement } from 'react';

import { FONT_SCALE_KEY, type PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

export function DeviceControls({ device }: { device: PreviewDevice }): ReactElement {
  const { keyValueStoreFactory, secureStore, storage } = device.adapters;

  function applyChangeAndRestart(change: () => void): void {
    change();
    device.restart();
  }

  return (
    <section>
      <h2>Device</h2>
      <button onClick={() => device.restart()}>Restart app</button>
      <button
        onClick={() =>
          applyChangeAndRestart(() => [...storage.keys()].forEach((key) => storage.delete(key)))
        }
      >
        Factory reset
      </button>
      <button onClick={() => applyChangeAndRestart(secureStore.clearItems)}>Lose the key</button>
      <a href="/?device=B" target="_blank">
        Open a second device
      </a>
      <Checkbox
        label="200% text"
        isInitiallyChecked={storage.get(FONT_SCALE_KEY) === '2'}
        onChange={(isLarge) => device.setFontScale(isLarge ? 2 : 1)}
      />
      <Checkbox
        label="Keychain fails"
        isInitiallyChecked={!secureStore.isAvailable()}
        onChange={(isFailing) => secureStore.setAvailable(!isFailing)}
      />
      <Checkbox
        label="Storage is full"
        onChange={(isFull) =>
          isFull ? keyValueStoreFactory.failWritesAfter(0) : keyValueStoreFactory.allowWrites()
        }
      />
    </section>
  );
}
