import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Tone } from '@/theme/colors';

interface ProBenefit {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
}

/** In display order. Add a benefit in the change that ships its feature. */
export const PRO_BENEFITS: readonly ProBenefit[] = [
  {
    icon: ChartLine,
    tone: 'accent',
    title: 'Charts for any period',
    description: 'Look back over months and years',
  },
  {
    icon: Lightbulb,
    tone: 'violet',
    title: 'Insights',
    description: 'Habits, weight and FIB-4 side by side',
  },
  {
    icon: CalendarClock,
    tone: 'pink',
    title: 'Flexible reminders',
    description: 'Weekly, every few days or just once',
  },
  {
    icon: MessageCircle,
    tone: 'blue',
    title: 'Priority in chat',
    description: 'Move up the clinical team’s queue',
  },
  {
    icon: MegaphoneOff,
    tone: 'orange',
    title: 'No ads',
    description: 'Just you and your health record',
  },
];

export const FREE_FEATURES: readonly string[] = [
  'Habits, measurements and blood tests, with every entry kept',
  'Charts of the last 30 days',
  'The calculators and the risk screener',
  'Daily and appointment reminders',
  'Chat with the clinical team',
];
