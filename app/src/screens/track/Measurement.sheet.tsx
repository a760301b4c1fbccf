import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { DateField, TimeField } from '@/components/fields/DateTimeField';
import { FieldRow } from '@/components/fields/FieldRow';
import { QuantityField } from '@/components/fields/QuantityField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/layout/Sheet';
import {
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from '@/domain/measurements/measurement';
import {
  createMeasurementFormInput,
  createMeasurementFormSchema,
} from '@/domain/measurements/measurementForm';
import { DIASTOLIC, SYSTOLIC } from '@/domain/measurements/quantities';
import type { Draft } from '@/domain/records/record';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import { AlcoholFields } from './components/AlcoholFields';
import { useSaveMeasurement } from './hooks/useSaveMeasurement';

interface MeasurementSheetProps {
  kind: MeasurementKind;
  /** The measurement to edit. Without it, the sheet adds one. */
  saved?: Measurement;
  onClose(): void;
}

export function MeasurementSheet({ kind, saved, onClose }: MeasurementSheetProps): ReactElement {
  const { clock, database } = useServices();
  const today = useToday();
  const runWrite = useRunWrite();
  const guardPress = useSinglePress();
  const showToast = useShowToast();
  const saveMeasurement = useSaveMeasurement();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createMeasurementFormSchema({ kind, saved }, clock.getNow)),
    defaultValues: createMeasurementFormInput({ kind, saved }, useProfile().units, clock.getNow()),
  });
  const { field: dateField } = useController({
    control,
    name: 'localDate',
    rules: { deps: ['localTime'] },
  });
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'localTime' });

  function saveDraft(draft: Draft<Measurement>): void {
    runWrite(() => {
      saveMeasurement(draft, saved);
      onClose();
    });
  }
  const submitForm = handleSubmit((draft) => guardPress(() => saveDraft(draft)));

  function deleteMeasurement(measurement: Measurement): void {
    runWrite(() => {
      database.measurements[kind].remove(measurement);
      showToast('Entry deleted', { undo: () => saveMeasurement(measurement) });
      onClose();
    });
  }

  return (
    <Sheet
      title={`${saved ? 'Edit' : 'Add'} ${MEASUREMENT_APPEARANCES[kind].label.toLowerCase()}`}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {kind === 'bp' && (
        <FieldRow>
          <QuantityField control={control} name="value1" quantity={SYSTOLIC} hint="Top" />
          <QuantityField control={control} name="value2" quantity={DIASTOLIC} hint="Bottom" />
        </FieldRow>
      )}
      {kind === 'alcohol' && <AlcoholFields control={control} />}
      {kind !== 'bp' && kind !== 'alcohol' && (
        <QuantityField control={control} name="value1" quantity={MEASUREMENT_QUANTITIES[kind]} />
      )}
      <FieldRow>
        <DateField
          label="Date"
          value={dateField.value}
          maximumDate={today}
          onChange={dateField.onChange}
        />
        <TimeField
          label="Time"
          value={timeField.value}
          errorMessage={timeState.error?.message}
          onChange={timeField.onChange}
        />
      </FieldRow>
      <TextField control={control} name="note" label="Note" hint="Optional" />
      <View className="gap-1">
        <Button label="Save" onPress={submitForm} />
        {saved && (
          <Button
            label="Delete entry"
            variant="dangerText"
            onPress={() => deleteMeasurement(saved)}
          />
        )}
      </View>
    </Sheet>
  );
}
