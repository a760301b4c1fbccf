import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import { useServices } from '@/stores/useServices';

import { OptionFields } from './components/OptionFields';
import { ScheduleFields } from './components/ScheduleFields';
import { SubjectFields } from './components/SubjectFields';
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
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function saveReminder(details: ReminderDetails): void {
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
    });
  }

  // The invalid field can be outside the viewport.
  const submitForm = form.handleSubmit(saveReminder, () =>
    showToast('Not saved. Check the marked fields.'),
  );

  return (
    <Screen
      header={<Header title={reminder ? 'Edit reminder' : 'New reminder'} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <SubjectFields form={form} context={context} />
      <SectionHeading>When</SectionHeading>
      <ScheduleFields form={form} context={context} />
      <OptionFields form={form} />
    </Screen>
  );
}
