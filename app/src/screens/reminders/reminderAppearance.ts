import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTube from 'lucide-react-native/icons/test-tube';

import type { ReminderType } from '@/domain/reminders/reminder';
import type { Appearance } from '@/theme/actionAppearance';

export const REMINDER_APPEARANCES: Record<ReminderType, Appearance> = {
  medication: { label: 'Medication', icon: Pill, tone: 'pink' },
  appointment: { label: 'Appointment', icon: CalendarDays, tone: 'blue' },
  lab: { label: 'Lab test', icon: TestTube, tone: 'violet' },
  vaccine: { label: 'Vaccine', icon: Syringe, tone: 'orange' },
};
