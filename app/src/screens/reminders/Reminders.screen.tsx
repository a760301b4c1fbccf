import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LowSupplyNotice } from '@/components/reminders/LowSupplyNotice';
import { TimeZoneNotice } from '@/components/reminders/TimeZoneNotice';
import { SectionHeading } from '@/components/SectionHeading';
import { toLocalDate } from '@/domain/dates/localDate';
import { listTodayDoses } from '@/domain/reminders/doseQueries';
import {
  findFirstMedicationDate,
  findFirstReminderDate,
  listReminders,
} from '@/domain/reminders/reminderQueries';
import { formatDayCaption } from '@/domain/reminders/reminderText';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AdherenceHero } from './components/AdherenceHero';
import { DoseList } from './components/DoseList';
import { FirstReminderPrompt } from './components/FirstReminderPrompt';
import { NotificationProblemNotice } from './components/NotificationProblemNotice';
import { ReminderList } from './components/ReminderList';
import { SupplyList } from './components/SupplyList';

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useReminderRecords();
  const now = useNow();
  const isLargeText = useIsLargeText();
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
    <Screen header={<TabHeader title="Reminders" caption={formatDayCaption(todayDoses)} />}>
      <NotificationProblemNotice />
      <TimeZoneNotice />
      {hasMedicationHistory && !isLargeText && <AdherenceHero />}
      {todayDoses.length > 0 && (
        <>
          <SectionHeading>Today</SectionHeading>
          {/* The key gives each day's doses a double-tap guard of their own. */}
          <DoseList key={today} doses={todayDoses} date={today} isCollapsible />
        </>
      )}
      {/* At a large text size, the card would push today's doses out of the viewport. */}
      {hasMedicationHistory && isLargeText && <AdherenceHero />}
      <LowSupplyNotice />
      {reminders.length > 0 ? (
        <>
          <ReminderList reminders={reminders.filter(({ state }) => state === 'active')} />
          <Button {...addButtonProps} variant="secondary" />
          <SupplyList />
          <ReminderList reminders={reminders.filter(({ state }) => state !== 'active')} />
        </>
      ) : (
        <FirstReminderPrompt>
          <Button {...addButtonProps} />
        </FirstReminderPrompt>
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
          tone="pink"
          title="Notifications"
          description="Choose what they show"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
    </Screen>
  );
}
