import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import WineOff from 'lucide-react-native/icons/wine-off';

import type { ActionTypeId } from '@/domain/habits/actionLog';

import type { Tone } from './colors';

export interface Appearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const ACTION_APPEARANCES: Record<ActionTypeId, Appearance> = {
  water: { label: 'Water', icon: GlassWater, tone: 'blue' },
  vegetables: { label: 'Vegetables', icon: Carrot, tone: 'success' },
  walk: { label: '30-min walk', icon: Footprints, tone: 'orange' },
  alcoholFree: { label: 'Alcohol-free', icon: WineOff, tone: 'violet' },
  coffee: { label: 'Coffee', icon: Coffee, tone: 'brown' },
  medication: { label: 'Medication', icon: Pill, tone: 'pink' },
};
