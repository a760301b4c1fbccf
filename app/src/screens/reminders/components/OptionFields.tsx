import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/fields/DateTimeField';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { canAlertDayBefore } from '@/domain/reminders/reminder';
import { suggestEndDate } from '@/domain/reminders/reminderForm';
import { useToday } from '@/stores/clock';

import type { ReminderFormProps } from '../hooks/useReminderForm';

/** The end date and the alert on the day before, where the type and schedule allow them. */
export function OptionFields({ form }: Pick<ReminderFormProps, 'form'>): ReactElement | null {
  const today = useToday();
  const { control } = form;
  const [type, kind, date] = useWatch({ control, name: ['type', 'kind', 'date'] });
  const { field: endField, fieldState: endState } = useController({ control, name: 'endDate' });
  const { field: alertField } = useController({ control, name: 'alertsDayBefore' });
  const isRepeating = kind !== 'once';
  if (!isRepeating && !canAlertDayBefore(type, kind)) return null;

  return (
    <ListGroup>
      {canAlertDayBefore(type, kind) && (
        <SwitchRow
          title="Alert the day before"
          description="As well as on the day"
          isOn={alertField.value}
          onChange={alertField.onChange}
        />
      )}
      {isRepeating && (
        <View>
          <SwitchRow
            title="Set an end date"
            description="Reminders stop after that day"
            isOn={endField.value !== null}
            onChange={(isOn) => endField.onChange(isOn ? suggestEndDate(date, today) : null)}
          />
          {endField.value !== null && (
            <View className="pb-3">
              <DateField
                label="Last day"
                value={endField.value}
                minimumDate={today}
                errorMessage={endState.error?.message}
                onChange={endField.onChange}
              />
            </View>
          )}
        </View>
      )}
    </ListGroup>
  );
}
