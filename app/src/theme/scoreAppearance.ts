import { BAND_LABELS, CALCULATOR_TEXTS } from '@content/calculatorTexts';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { BAND_TONES, type BandTone } from '@/domain/calculators/bandTones';
import type { CalculatorKind, Score } from '@/domain/calculators/calculation';

import type { Appearance } from './actionAppearance';

export const CALCULATOR_APPEARANCES: Record<CalculatorKind, Appearance> = {
  fib4: { label: CALCULATOR_TEXTS.fib4.name, icon: Gauge, tone: 'accent' },
  apri: { label: CALCULATOR_TEXTS.apri.name, icon: FlaskConical, tone: 'violet' },
  bmi: { label: CALCULATOR_TEXTS.bmi.name, icon: PersonStanding, tone: 'blue' },
};

function createBandAppearance(
  band: Score['band'],
  icon: LucideIcon,
): Appearance & { tone: BandTone } {
  return { label: BAND_LABELS[band], icon, tone: BAND_TONES[band] };
}

export const BAND_APPEARANCES = {
  low: createBandAppearance('low', CircleCheck),
  indeterminate: createBandAppearance('indeterminate', CircleQuestionMark),
  high: createBandAppearance('high', TriangleAlert),
  underweight: createBandAppearance('underweight', CircleAlert),
  normal: createBandAppearance('normal', CircleCheck),
  overweight: createBandAppearance('overweight', CircleAlert),
  obese: createBandAppearance('obese', TriangleAlert),
};
