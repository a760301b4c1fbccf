import Gauge from 'lucide-react-native/icons/gauge';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import TestTube from 'lucide-react-native/icons/test-tube';

import type { SectionId } from '@/domain/reports/reportOptions';
import type { Appearance } from '@/theme/actionAppearance';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

export const SECTION_APPEARANCES: Record<SectionId, Pick<Appearance, 'icon' | 'tone'>> = {
  ...MEASUREMENT_APPEARANCES,
  bloodTests: { icon: TestTube, tone: 'danger' },
  scores: { icon: Gauge, tone: 'accent' },
  adherence: { icon: Pill, tone: 'pink' },
  habits: { icon: Sun, tone: 'success' },
};
