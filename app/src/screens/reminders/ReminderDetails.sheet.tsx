import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { FieldRow } from '@/components/fields/FieldRow';
import { Sheet } from '@/components/layout/Sheet';
import type { ReminderSummary } from '@/domain/reminders/reminderQueries';
import { formatRemainder } from '@/domain/reminders/supplyText';
import { useServices } from '@/stores/useServices';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

import { ReminderFacts } from './components/ReminderFacts';
import { useShowSavedReminder } from './hooks/useShowSavedReminder';

interface ReminderDetailsSheetProps {
  reminder: ReminderSummary;
  onClose(): void;
}

export function ReminderDetailsSheet({
  reminder,
  onClose,
}: ReminderDetailsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { schedules } = useServices().reminders;
  const confirm = useConfirm();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const showSavedReminder = useShowSavedReminder();
  const { id, details, state } = reminder;
  const supply = useSupplySummaries().find((summary) => summary.reminder.id === id);

  function editReminder(): void {
    onClose();
    navigation.navigate('ReminderForm', { id, details });
  }

  function openSupply(): void {
    onClose();
    navigation.navigate('Supply', { reminderId: id });
  }

  function openReports(): void {
    onClose();
    navigation.navigate('Reports');
  }

  function pauseReminder(): void {
    runWrite(() => {
      schedules.pauseReminder(id);
      onClose();
      showToast(`${details.title} paused`);
    });
  }

  function resumeReminder(): void {
    runWrite(() => {
      showSavedReminder('Resumed', schedules.resumeReminder(id));
      onClose();
    });
  }

  async function deleteReminder(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${details.title}?`,
      body: 'Its reminders will stop. Everything you’ve already recorded stays in your log.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runWrite(() => {
      schedules.deleteReminder(id);
      onClose();
      showToast(`${details.title} deleted`);
    });
  }

  return (
    <Sheet title={details.title} onClose={onClose}>
      <ReminderFacts reminder={reminder} />
      <View className="gap-2">
        <FieldRow>
          <Button label="Edit" icon={Pencil} onPress={editReminder} />
          {state === 'active' && (
            <Button label="Pause" icon={Pause} variant="secondary" onPress={pauseReminder} />
          )}
          {state === 'paused' && (
            <Button label="Resume" icon={Play} variant="secondary" onPress={resumeReminder} />
          )}
        </FieldRow>
        {details.type === 'medication' && (
          <Button
            label={supply ? `Supply: ${formatRemainder(supply)}` : 'Track supply'}
            icon={PillBottle}
            variant="secondary"
            onPress={openSupply}
          />
        )}
        {details.type === 'appointment' && state === 'active' && (
          <Button
            label="Prepare a report"
            icon={FileText}
            variant="secondary"
            onPress={openReports}
          />
        )}
        <Button label="Delete reminder" variant="dangerText" onPress={deleteReminder} />
      </View>
    </Sheet>
  );
}
