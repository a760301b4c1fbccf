import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LowSupplyNotice } from '@/components/reminders/LowSupplyNotice';
import { TimeZoneNotice } from '@/components/reminders/TimeZoneNotice';
import { SectionHeading } from '@/components/SectionHeading';
import { toLocalDate } from '@/domain/dates/localDate';
import { isDosePending, isMedicationDose, type Dose } from '@/domain/reminders/dose';
import { listTodayDoses } from '@/domain/reminders/doseQueries';
import {
  findFirstMedicationDate,
  findFirstReminderDate,
  listReminders,
} from '@/domain/reminders/reminderQueries';
import { formatCount } from '@/domain/text/formatCount';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';

import { AdherenceHero } from './components/AdherenceHero';
import { DoseList } from './components/DoseList';
import { NotificationProblemNotice } from './components/NotificationProblemNotice';
import { ReminderList } from './components/ReminderList';
import { SupplyList } from './components/SupplyList';

function formatCaption(todayDoses: Dose[]): string {
  const medicationDoses = todayDoses.filter(isMedicationDose);
  if (medicationDoses.length === 0) return 'Your schedule';
  const pendingCount = medicationDoses.filter(isDosePending).length;
  return `${pendingCount === 0 ? 'No doses' : formatCount(pendingCount, 'dose')} left today`;
}

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useReminderRecords();
  const now = useNow();
  const today = toLocalDate(now);
  const reminders = listReminders(records, now);
  const todayDoses = listTodayDoses(records, now);
  const hasHistory = findFirstReminderDate(records) !== undefined;
  const hasMedicationHistory = findFirstMedicationDate(records) !== undefined;
  const addButtonProps = {
    label: 'Add reminder',
    icon: Plus,
    onPress: () => navigation.navigate('ReminderForm'),
  };

  return (
    <Screen header={<TabHeader title="Reminders" caption={formatCaption(todayDoses)} />}>
      <NotificationProblemNotice />
      <TimeZoneNotice />
      <LowSupplyNotice />
      {hasMedicationHistory && <AdherenceHero />}
      {todayDoses.length > 0 && (
        <>
          <SectionHeading>Today</SectionHeading>
          {/* The key gives each day's doses a double-tap guard of their own. */}
          <DoseList key={today} doses={todayDoses} date={today} />
        </>
      )}
      {reminders.length > 0 ? (
        <>
          <ReminderList reminders={reminders} />
          <Button {...addButtonProps} variant="secondary" />
          <SupplyList />
        </>
      ) : (
        <EmptyState
          icon={BellRing}
          title="No reminders yet"
          body="Add a medicine, appointment, lab test or vaccine. Sorrel will tell you when it’s due."
        >
          <Button {...addButtonProps} />
        </EmptyState>
      )}
      <ListGroup>
        {hasHistory && !hasMedicationHistory && (
          <ListRow
            icon={CalendarCheck}
            tone="blue"
            title="Adherence log"
            description="See or correct an earlier day"
            onPress={() => navigation.navigate('AdherenceLog')}
          />
        )}
        <ListRow
          icon={Bell}
          tone="violet"
          title="Notifications"
          description="Choose what they show"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
    </Screen>
  );
}
