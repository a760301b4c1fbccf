import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { StatusChip } from '@/components/StatusChip';
import type { Flag } from '@/domain/measurements/flags';

export const FLAG_TONES = { warning: 'warning', urgent: 'danger' } as const;

export function FlagChip({ flag }: { flag: Flag }): ReactElement {
  return <StatusChip icon={TriangleAlert} label={flag.label} tone={FLAG_TONES[flag.severity]} />;
}
