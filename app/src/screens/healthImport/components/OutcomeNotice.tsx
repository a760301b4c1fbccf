import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ImportOutcome } from '@/domain/healthImport/importRun';
import type { HealthAppName } from '@/platform/healthApp';
import { useServices } from '@/stores/useServices';

import { useOpenHealthApp } from '../hooks/useOpenHealthApp';

const PERMISSION_DIRECTIONS: Record<HealthAppName, string> = {
  'Apple Health': 'In Apple Health, tap your picture, then Apps, then Sorrel.',
  'Health Connect': 'In Health Connect, tap App permissions, then Sorrel.',
};

interface OutcomeNoticeProps {
  outcome: ImportOutcome;
  hasDeniedKind: boolean;
}

/** Says what to do about an import that has no selected kind, failed, was refused or found nothing. */
export function OutcomeNotice({ outcome, hasDeniedKind }: OutcomeNoticeProps): ReactElement | null {
  const { name } = useServices().healthImport.healthApp;
  const openHealthApp = useOpenHealthApp();
  const directions = PERMISSION_DIRECTIONS[name];
  const openButton = <Button label={`Open ${name}`} isCompact onPress={openHealthApp} />;

  if (outcome === 'nothingSelected') {
    return (
      <Notice
        tone="blue"
        title="Choose what to import"
        body="Switch on at least one kind of reading below."
      />
    );
  }
  if (outcome === 'failed') {
    return (
      <Notice
        title="The import didn’t finish"
        body="Readings already added are safe. Try again. If it keeps happening, check your health app and your phone’s free storage."
      />
    );
  }
  if (hasDeniedKind) {
    return (
      <Notice
        title={
          outcome === 'denied' ? 'Sorrel needs your permission' : 'Some readings aren’t allowed'
        }
        body={`${directions} Allow the readings you want.`}
      >
        {openButton}
      </Notice>
    );
  }
  if (outcome !== 'empty') return null;
  return (
    <Notice
      tone="blue"
      title="Expected some readings?"
      body={`Check that they are in ${name} and that Sorrel may read them. ${directions}`}
    >
      {openButton}
    </Notice>
  );
}
