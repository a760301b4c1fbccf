import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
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

/** In display order. */
export const PRO_BENEFITS: readonly ProBenefit[] = [
  {
    icon: ChartLine,
    tone: 'accent',
    title: 'Charts for any period',
    description: 'Look back months or years',
  },
  {
    icon: Lightbulb,
    tone: 'violet',
    title: 'Insights',
    description: 'Habits beside your results',
  },
  {
    icon: CloudUpload,
    tone: 'blue',
    title: 'Backup and sync',
    description: 'Encrypted, on all your phones',
  },
  {
    icon: FileText,
    tone: 'brown',
    title: 'Custom reports',
    description: 'Choose the dates and sections',
  },
  {
    icon: CalendarClock,
    tone: 'pink',
    title: 'Flexible reminders',
    description: 'Weekly, by interval or one-off',
  },
  {
    icon: ChefHat,
    tone: 'success',
    title: '100 liver-friendly recipes',
    description: 'A meal guide to keep, as a PDF',
  },
  {
    icon: AudioLines,
    tone: 'violet',
    title: 'Unlimited voice answers',
    description: 'Listen to as many as you like',
  },
  {
    icon: MessageCircle,
    tone: 'blue',
    title: 'Priority in chat',
    description: 'Move up the team’s queue',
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
  'The library, and 3 voice answers a day',
  'A 90-day report, and export of all your data',
];
