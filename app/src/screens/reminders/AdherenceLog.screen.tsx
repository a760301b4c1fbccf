import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { FieldRow } from '@/components/fields/FieldRow';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { toLocalDate } from '@/domain/dates/localDate';
import { listDosesOnDate } from '@/domain/reminders/doseQueries';
import { findFirstMedicationDate } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';

import { AdherenceCalendar } from './components/AdherenceCalendar';
import { DoseList } from './components/DoseList';
import { MedicineAdherenceList } from './components/MedicineAdherenceList';
import { PeriodCard } from './components/PeriodCard';

export function AdherenceLogScreen(): ReactElement {
  const { dateFormatter } = useServices();
  const now = useNow();
  const [date, setDate] = useState(toLocalDate(now));
  const records = useReminderRecords();
  const doses = listDosesOnDate(records, date, now);
  const hasMedicationHistory = findFirstMedicationDate(records) !== undefined;

  return (
    <Screen header={<Header title="Adherence log" />}>
      {hasMedicationHistory && (
        <FieldRow>
          <PeriodCard dayCount={7} />
          <PeriodCard dayCount={30} />
        </FieldRow>
      )}
      <AdherenceCalendar selectedDate={date} onSelectDate={setDate} />
      <SectionHeading>{dateFormatter.formatLongDay(date)}</SectionHeading>
      {doses.length > 0 ? (
        <>
          <DoseList doses={doses} date={date} />
          <Footnote>Tap an entry to correct it.</Footnote>
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            tone="muted"
            title="Nothing due on this day"
            description="Choose another day above"
          />
        </ListGroup>
      )}
      <MedicineAdherenceList />
      {hasMedicationHistory && (
        <Footnote>
          Percentages cover medicines only. A dose counts as missed 2 hours after its time, until
          you correct it.
        </Footnote>
      )}
    </Screen>
  );
}
