import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';

import type { PreviewDevice } from '../previewDevice';

const STEPS = [
  { label: '+10 min', milliseconds: 600_000 },
  { label: '+1 hour', milliseconds: 3_600_000 },
  { label: '+1 day', milliseconds: millisecondsInDay },
];

export function ClockControls({ device }: { device: PreviewDevice }): ReactElement {
  const { clock } = device.adapters;
  const [now, setNow] = useState(() => clock.getNow());

  function setTime(time: Date): void {
    device.setTime(time);
    setNow(time);
  }

  return (
    <section>
      <h2>Clock</h2>
      <input
        type="datetime-local"
        aria-label="Device time"
        value={`${toLocalDate(now)}T${toLocalTime(now)}`}
        onChange={({ target }) => target.value && setTime(new Date(target.value))}
      />
      <button onClick={() => setTime(new Date())}>Real time</button>
      {STEPS.map(({ label, milliseconds }) => (
        <button
          key={label}
          onClick={() => setTime(new Date(clock.getNow().getTime() + milliseconds))}
        >
          {label}
        </button>
      ))}
    </section>
  );
}
