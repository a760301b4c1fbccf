import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';

import { useSinglePress } from '@/components/feedback/useSinglePress';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useToday } from '@/stores/clock';

import { ActionGrid } from './components/ActionGrid';
import { ActionLogRow } from './components/ActionLogRow';
import { DaySelector } from './components/DaySelector';
import { useActionLogs } from './hooks/useActionLogs';

export function DayEntriesScreen(): ReactElement {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  // Travel westward can move today before the selected date.
  const date = selectedDate > today ? today : selectedDate;
  const logs = useActionLogs(date);
  const guardPress = useSinglePress();

  return (
    <ListScreen
      header={<Header title="Your entries" />}
      items={[...logs].reverse()}
      renderRow={(log) => <ActionLogRow log={log} guardPress={guardPress} />}
    >
      <DaySelector date={date} onChange={setSelectedDate} />
      <ActionGrid date={date} />
      <SectionHeading>Logged</SectionHeading>
      {logs.length === 0 && (
        <ListGroup>
          <ListRow
            icon={CalendarPlus}
            tone="muted"
            title="Nothing on this day"
            description="Tap a habit above to add it"
          />
        </ListGroup>
      )}
    </ListScreen>
  );
}
