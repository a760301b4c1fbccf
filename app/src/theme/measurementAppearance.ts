import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scale from 'lucide-react-native/icons/scale';
import Wine from 'lucide-react-native/icons/wine';

import type { MeasurementKind } from '@/domain/measurements/measurement';

import type { Appearance } from './actionAppearance';

export const MEASUREMENT_APPEARANCES: Record<MeasurementKind, Appearance> = {
  weight: { label: 'Weight', icon: Scale, tone: 'accent' },
  bp: { label: 'Blood pressure', icon: HeartPulse, tone: 'pink' },
  glucose: { label: 'Glucose', icon: Droplet, tone: 'blue' },
  alcohol: { label: 'Alcohol', icon: Wine, tone: 'violet' },
  hr: { label: 'Heart rate', icon: Activity, tone: 'orange' },
};
