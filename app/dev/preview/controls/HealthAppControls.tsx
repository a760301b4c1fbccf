import type { ReactElement } from 'react';

import { addDays, toLocalDate, type LocalDate } from '@/domain/dates/localDate';
import { HEALTH_KINDS } from '@/domain/healthImport/healthSample';
import { HEALTH_APP_AVAILABILITIES, type HealthAppAvailability } from '@/platform/healthApp';

import type { FakeHealthSample } from '../../fakes/fakeHealthApp';
import type { PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

const SAMPLE_DAY_COUNT = 90;
const AVAILABILITY_LABELS: Record<HealthAppAvailability, string> = {
  available: 'installed',
  needsInstall: 'not installed',
  unsupported: 'unsupported',
};

function createDailySamples(today: LocalDate): FakeHealthSample[] {
  return Array.from({ length: SAMPLE_DAY_COUNT }, (_, index): FakeHealthSample[] => {
    const takenAt = `${addDays(today, -1 - index)}T07:30`;
    const variation = Math.sin(index);
    return [
      { kind: 'weight', takenAt, value1: 84 + index * 0.03 + variation * 0.3 },
      { kind: 'bp', takenAt, value1: 128 + variation * 6, value2: 82 + variation * 4 },
      { kind: 'hr', takenAt, value1: 66 + variation * 4 },
      { kind: 'glucose', takenAt, value1: 100 + variation * 8 },
    ];
  }).flat();
}

export function HealthAppControls({ device }: { device: PreviewDevice }): ReactElement {
  const { clock, healthApp } = device.adapters;
  const state = healthApp.getState();
  return (
    <section>
      <h2>Health app</h2>
      <label>
        The health app is
        <select
          defaultValue={state.availability}
          onChange={({ target }) =>
            healthApp.setState({ availability: target.value as HealthAppAvailability })
          }
        >
          {HEALTH_APP_AVAILABILITIES.map((availability) => (
            <option key={availability} value={availability}>
              {AVAILABILITY_LABELS[availability]}
            </option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Behaves as Apple Health"
        isInitiallyChecked={state.name === 'Apple Health'}
        onChange={(isApple) =>
          healthApp.setState({ name: isApple ? 'Apple Health' : 'Health Connect' })
        }
      />
      <Checkbox
        label="Denies reading"
        isInitiallyChecked={state.deniedKinds.length > 0}
        onChange={(isDenied) =>
          healthApp.setState({ deniedKinds: isDenied ? [...HEALTH_KINDS] : [] })
        }
      />
      <Checkbox
        label="Reads fail"
        isInitiallyChecked={state.isFailing}
        onChange={(isFailing) => healthApp.setState({ isFailing })}
      />
      <button onClick={() => healthApp.addSamples(createDailySamples(toLocalDate(clock.getNow())))}>
        Add {SAMPLE_DAY_COUNT} days of readings
      </button>
    </section>
  );
}
