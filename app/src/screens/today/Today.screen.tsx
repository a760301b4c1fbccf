import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { HouseAdCard } from '@/components/pro/HouseAdCard';
import { LowSupplyNotice } from '@/components/reminders/LowSupplyNotice';
import { TimeZoneNotice } from '@/components/reminders/TimeZoneNotice';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

import { ActionGrid } from './components/ActionGrid';
import { FeedbackCard } from './components/FeedbackCard';
import { NextDoseCard } from './components/NextDoseCard';
import { StreakCard } from './components/StreakCard';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
  const today = useToday();

  return (
    <Screen header={<TabHeader title="Today" caption={dateFormatter.formatLongDay(today)} />}>
      <TimeZoneNotice />
      <StreakCard />
      <ActionGrid date={today} />
      <NextDoseCard />
      <LowSupplyNotice />
      <FeedbackCard />
      <HouseAdCard />
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          tone="blue"
          title="Your entries"
          description="Edit today or a past day"
          onPress={() => navigation.navigate('DayEntries')}
        />
        <ListRow
          icon={LayoutGrid}
          tone="violet"
          title="Choose your habits"
          description="Show or hide each one"
          onPress={() => navigation.navigate('ChooseHabits')}
        />
      </ListGroup>
    </Screen>
  );
}
