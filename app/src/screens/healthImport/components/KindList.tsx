import type { ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { HEALTH_KINDS, type HealthKind } from '@/domain/healthImport/healthSample';
import type { ImportRun } from '@/domain/healthImport/importRun';
import type { ImportSettings } from '@/domain/healthImport/importSettings';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import { formatReadingCount } from '../readingCount';

interface KindListProps {
  run: ImportRun;
  settings: ImportSettings;
}

function describeKind(kind: HealthKind, { run, settings }: KindListProps): string | undefined {
  if (!settings.kinds.includes(kind)) return undefined;
  if (run.deniedKinds.includes(kind)) return 'Not allowed';
  const counts = run.countsByKind[kind];
  if (!settings.isEnabled || !counts) return undefined;
  if (counts.addedCount > 0) return `${formatReadingCount(counts.addedCount)} added`;
  return settings.checkpoints[kind] === undefined ? 'None found' : 'Nothing new';
}

export function KindList({ run, settings }: KindListProps): ReactElement {
  const { healthImport } = useServices();
  const runWrite = useRunWrite();
  return (
    <ListGroup>
      {HEALTH_KINDS.map((kind) => {
        const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
        return (
          <SwitchRow
            key={kind}
            title={kind === 'hr' ? 'Resting heart rate' : label}
            description={describeKind(kind, { run, settings })}
            icon={icon}
            tone={tone}
            isOn={settings.kinds.includes(kind)}
            isDisabled={run.status === 'running'}
            onChange={(isOn) => runWrite(() => healthImport.setKindSelected(kind, isOn))}
          />
        );
      })}
    </ListGroup>
  );
}
