import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { DateFormatter } from '@/domain/dates/dateFormatter';
import { toLocalTime } from '@/domain/dates/localDate';
import {
  isDoseMissed,
  isMedicationDose,
  type Dose,
  type DoseStatus,
} from '@/domain/reminders/dose';
import { useServices } from '@/stores/useServices';
import type { Tone } from '@/theme/colors';

import { StatusChip } from '../StatusChip';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const MEDICATION_APPEARANCES: Record<DoseStatus, StatusAppearance> = {
  upcoming: { label: 'Later', tone: 'muted', icon: Clock },
  due: { label: 'Due now', tone: 'warning', icon: Clock },
  snoozed: { label: 'Snoozed', tone: 'blue', icon: AlarmClock },
  taken: { label: 'Taken', tone: 'success', icon: Check },
  skipped: { label: 'Skipped', tone: 'muted', icon: SkipForward },
  missed: { label: 'Missed', tone: 'danger', icon: X },
};

/** An appointment, lab test or vaccine without a record may still have been attended. */
const TASK_APPEARANCES: Record<DoseStatus, StatusAppearance> = {
  ...MEDICATION_APPEARANCES,
  taken: { label: 'Done', tone: 'success', icon: Check },
  missed: { label: 'Not marked', tone: 'muted', icon: CircleDashed },
};

export function getStatusAppearance(dose: Dose, status = dose.status): StatusAppearance {
  return (isMedicationDose(dose) ? MEDICATION_APPEARANCES : TASK_APPEARANCES)[status];
}

export function formatDoseStatus(dose: Dose, dateFormatter: DateFormatter): string {
  const { label } = getStatusAppearance(dose);
  const { status, dueAt, recordedAt } = dose;
  // The time of a late correction is not the time at which the dose was taken.
  const hasTime = status === 'taken' && recordedAt !== null && !isDoseMissed(dueAt, recordedAt);
  return hasTime ? `${label} ${dateFormatter.formatTime(toLocalTime(recordedAt))}` : label;
}

export function DoseStatusChip({ dose }: { dose: Dose }): ReactElement {
  const { dateFormatter } = useServices();
  return (
    <StatusChip {...getStatusAppearance(dose)} label={formatDoseStatus(dose, dateFormatter)} />
  );
}
