import './workbench.css';

import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/theme/fonts';

import { BillingControls } from './controls/BillingControls';
import { ClockControls } from './controls/ClockControls';
import { DeviceControls } from './controls/DeviceControls';
import { DeviceLockControls } from './controls/DeviceLockControls';
import { HealthAppControls } from './controls/HealthAppControls';
import { NetworkControls } from './controls/NetworkControls';
import { NotificationControls } from './controls/NotificationControls';
import { SampleDataControls } from './controls/SampleDataControls';
import type { PreviewDevice } from './previewDevice';

/** The app at phone size, beside the controls of its fakes. */
export function Workbench(): ReactElement {
  useFonts(FONT_ASSETS);
  const [frame, setFrame] = useState<{ device?: PreviewDevice; loadCount: number }>({
    loadCount: 0,
  });
  const { device, loadCount } = frame;

  return (
    <main className="workbench">
      <iframe
        title="Sorrel"
        src={`/?frame&${location.search.slice(1)}`}
        onLoad={({ currentTarget }) =>
          setFrame({ device: currentTarget.contentWindow?.previewDevice, loadCount: loadCount + 1 })
        }
      />
      <aside key={loadCount} aria-label="Preview controls">
        <h1>Sorrel preview</h1>
        {device && (
          <>
            <SampleDataControls device={device} />
            <ClockControls device={device} />
            <NotificationControls device={device} />
            <NetworkControls device={device} />
            <BillingControls device={device} />
            <HealthAppControls device={device} />
            <DeviceLockControls device={device} />
            <DeviceControls device={device} />
          </>
        )}
      </aside>
    </main>
  );
}
