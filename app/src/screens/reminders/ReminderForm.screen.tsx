import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import type { SupplyCount } from '@/domain/reminders/supplyEntry';
import { useServices } from '@/stores/useServices';

import { OptionFields } from './components/OptionFields';
import { ScheduleFields } from './components/ScheduleFields';
import { SubjectFields } from './components/SubjectFields';
import { SupplyDoseNotice } from './components/SupplyDoseNotice';
import { SupplyOption } from './components/SupplyOption';
import { useCountForm } from './hooks/useCountForm';
import { useReminderForm } from './hooks/useReminderForm';
import { useShowSavedReminder } from './hooks/useShowSavedReminder';

/** Edits the reminder in `route.params`, or creates one. */
export function ReminderFormScreen({
  route,
}: StaticScreenProps<{ id: string; details: ReminderDetails } | undefined>): ReactElement {
  const reminder = route.params;
  const navigation = useNavigation();
  const { haptics, reminders } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const showSavedReminder = useShowSavedReminder();
  const { form, context } = useReminderForm(reminder?.details);
  const countForm = useCountForm();
  const [isSupplyOn, setIsSupplyOn] = useState(false);
  const type = useWatch({ control: form.control, name: 'type' });
  // The supply of a saved reminder has its own screen.
  const offersSupply = !reminder && type === 'medication';
  const hasCount = offersSupply && isSupplyOn;
  const isDoseEdited = type === 'medication' && form.formState.dirtyFields.dose === true;
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || hasCount);

  function saveReminder(details: ReminderDetails, count?: SupplyCount): void {
    // A second press during the closing transition would create a duplicate.
    if (!navigation.isFocused()) return;
    runWrite(() => {
      const savedReminder = reminder
        ? reminders.schedules.editReminder(reminder.id, details)
        : reminders.schedules.createReminder(details);
      haptics.playSuccess();
      showSavedReminder('Saved', savedReminder);
      allowLeaving();
      navigation.goBack();
      // Last, so that a failure cannot leave the form open to create the reminder again.
      if (count) reminders.supplies.recordCount(savedReminder.id, count);
    });
  }

  // The invalid field can be outside the viewport.
  function reportInvalidInput(): void {
    showToast('Not saved. Check the marked fields.');
  }

  async function submitCount(details: ReminderDetails): Promise<void> {
    await countForm.handleSubmit((count) => saveReminder(details, count), reportInvalidInput)();
  }

  /** Marks the count's invalid fields too, while the reminder's own fields are invalid. */
  async function validateCount(): Promise<void> {
    await countForm.handleSubmit(reportInvalidInput, reportInvalidInput)();
  }

  const submitForm = form.handleSubmit(
    (details) => (hasCount ? submitCount(details) : saveReminder(details)),
    () => (hasCount ? validateCount() : reportInvalidInput()),
  );

  return (
    <Screen
      header={<Header title={reminder ? 'Edit reminder' : 'New reminder'} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <SubjectFields form={form} context={context} />
      {reminder && isDoseEdited && <SupplyDoseNotice reminderId={reminder.id} />}
      <SectionHeading>When</SectionHeading>
      <ScheduleFields form={form} context={context} />
      <OptionFields form={form} />
      {offersSupply && <SupplyOption form={countForm} isOn={isSupplyOn} onChange={setIsSupplyOn} />}
    </Screen>
  );
}
