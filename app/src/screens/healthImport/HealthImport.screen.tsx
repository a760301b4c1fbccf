import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Footnote } from '@/components/Footnote';
import { ImportHeroCard } from '@/components/ImportHeroCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/SectionHeading';
import { summarizeRun } from '@/domain/healthImport/importRun';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { ImportStatusCard } from './components/ImportStatusCard';
import { KindList } from './components/KindList';
import { MissingHealthApp } from './components/MissingHealthApp';
import { OutcomeNotice } from './components/OutcomeNotice';
import { useHealthAppAvailability } from './hooks/useHealthAppAvailability';
import { formatReadingCount } from './readingCount';

export function HealthImportScreen(): ReactElement {
  const { database, healthImport } = useServices();
  const runWrite = useRunWrite();
  const availability = useHealthAppAvailability();
  const settings = useSnapshot(database.healthImportSettings);
  const run = useSnapshot(healthImport.run);
  const { name } = healthImport.healthApp;
  const { outcome, hasDeniedKind, addedCount, rejectedCount } = summarizeRun(run, settings);
  const header = <Header title={name} />;

  if (availability !== 'available') {
    return (
      <Screen header={header}>
        {availability && <MissingHealthApp canInstall={availability === 'needsInstall'} />}
      </Screen>
    );
  }

  const importButton = (
    <Button
      label={settings.isEnabled ? 'Import now' : 'Start importing'}
      isLoading={outcome === 'running'}
      isDisabled={outcome === 'nothingSelected'}
      onPress={() => void healthImport.importAll()}
    />
  );
  return (
    <Screen header={header} footer={importButton}>
      {settings.isEnabled && (
        <ImportStatusCard
          outcome={outcome}
          addedCount={addedCount}
          lastImportAt={settings.lastImportAt}
        />
      )}
      <OutcomeNotice outcome={outcome} hasDeniedKind={hasDeniedKind} />
      {!settings.isEnabled && outcome !== 'denied' && (
        <ImportHeroCard sourceIcon={Heart}>
          Sorrel copies your past readings from {name}, then adds new ones each time you open it.
        </ImportHeroCard>
      )}
      {settings.isEnabled && rejectedCount > 0 && (
        <Notice
          tone="blue"
          title={`${formatReadingCount(rejectedCount)} left out`}
          body={`Sorrel skips readings that are incomplete, dated in the future or outside the range it accepts. You can check them in ${name}.`}
        />
      )}
      <SectionHeading>What to import</SectionHeading>
      <KindList run={run} settings={settings} />
      {settings.isEnabled && (
        <Button
          label="Stop importing"
          variant="dangerText"
          onPress={() => runWrite(healthImport.disable)}
        />
      )}
      {name === 'Health Connect' && (
        <Footnote>
          For readings older than 30 days, allow Sorrel to access past data in Health Connect.
        </Footnote>
      )}
      <Footnote icon={ShieldCheck}>
        {`Sorrel only reads from ${name} and never changes it. Readings you delete in Sorrel stay deleted. If you stop importing, you keep what was added.`}
      </Footnote>
    </Screen>
  );
}
