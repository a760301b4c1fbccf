import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import type { ImportOutcome } from '@/domain/healthImport/importRun';
import type { Timestamp } from '@/domain/records/record';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { formatReadingCount } from '../readingCount';

const APPEARANCES: Record<ImportOutcome, { title: string; icon: LucideIcon }> = {
  disabled: { title: 'Not importing', icon: Pause },
  running: { title: 'Importing…', icon: RefreshCw },
  upToDate: { title: 'Up to date', icon: Check },
  empty: { title: 'No readings found', icon: Search },
  denied: { title: 'Import paused', icon: Pause },
  failed: { title: 'Import paused', icon: Pause },
  nothingSelected: { title: 'Nothing chosen', icon: Pause },
};

interface ImportStatusCardProps {
  outcome: ImportOutcome;
  addedCount: number;
  lastImportAt: Timestamp | null;
}

export function ImportStatusCard({
  outcome,
  addedCount,
  lastImportAt,
}: ImportStatusCardProps): ReactElement {
  const { formatRelativeDay, formatTime } = useServices().dateFormatter;
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { title, icon } = APPEARANCES[outcome];
  const lastImportTime = lastImportAt === null ? null : new Date(lastImportAt);

  return (
    <HeroCard className={isLargeText ? 'items-start' : 'flex-row items-center gap-4'}>
      <ProgressRing progress={outcome === 'upToDate' ? 1 : 0} color="hero-accent">
        <Icon icon={icon} color="hero-foreground" size={32} />
      </ProgressRing>
      <View aria-live="polite" className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <HeroTitle>{title}</HeroTitle>
        {addedCount > 0 && (
          <Text variant="label" className="text-hero-foreground">
            {formatReadingCount(addedCount)} added
          </Text>
        )}
        {lastImportTime && (
          <Text variant="caption" className="text-hero-muted">
            Last checked: {formatRelativeDay(toLocalDate(lastImportTime), today)},&nbsp;
            {formatTime(toLocalTime(lastImportTime))}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}
