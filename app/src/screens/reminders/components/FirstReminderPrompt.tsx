import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** The tab's empty state. `children` is the button that adds a reminder. */
export function FirstReminderPrompt({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <EmptyState
        icon={BellRing}
        title="No reminders yet"
        body="Add a medicine, appointment, lab test or vaccine."
      >
        {children}
      </EmptyState>
      <ListGroup>
        <ListRow
          icon={Pointer}
          title="One tap when it’s due"
          description="Straight from the notification"
        />
        <ListRow
          icon={PillBottle}
          tone="orange"
          title="Reorder in good time"
          description="A week before you run out"
        />
        <ListRow
          icon={CalendarCheck}
          tone="blue"
          title="A log for your doctor"
          description="Every dose, day by day"
        />
      </ListGroup>
    </>
  );
}
