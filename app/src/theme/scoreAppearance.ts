import { BAND_LABELS, CALCULATOR_TEXTS } from '@content/calculatorTexts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { CalculatorKind, Score } from '@/domain/calculators/calculation';

import type { Appearance } from './actionAppearance';

export const CALCULATOR_APPEARANCES: Record<CalculatorKind, Appearance> = {
  fib4: { label: CALCULATOR_TEXTS.fib4.name, icon: Gauge, tone: 'accent' },
  apri: { label: CALCULATOR_TEXTS.apri.name, icon: FlaskConical, tone: 'violet' },
  bmi: { label: CALCULATOR_TEXTS.bmi.name, icon: PersonStanding, tone: 'blue' },
};

export type BandTone = 'success' | 'warning' | 'danger';

export const BAND_APPEARANCES: Record<Score['band'], Appearance & { tone: BandTone }> = {
  low: { label: BAND_LABELS.low, icon: CircleCheck, tone: 'success' },
  indeterminate: { label: BAND_LABELS.indeterminate, icon: CircleQuestionMark, tone: 'warning' },
  high: { label: BAND_LABELS.high, icon: TriangleAlert, tone: 'danger' },
  underweight: { label: BAND_LABELS.underweight, icon: CircleAlert, tone: 'warning' },
  normal: { label: BAND_LABELS.normal, icon: CircleCheck, tone: 'success' },
  overweight: { label: BAND_LABELS.overweight, icon: CircleAlert, tone: 'warning' },
  obese: { label: BAND_LABELS.obese, icon: TriangleAlert, tone: 'danger' },
};
