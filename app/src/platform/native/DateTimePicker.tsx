import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useColor } from '@/theme/colors';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

/** Android shows its own dialog. It is opened once, because reopening resets the selection. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** iOS provides only an inline control, so this adds the modal and its buttons. */
function IosPicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View className="flex-1 justify-end bg-backdrop">
        <View className="gap-2 rounded-t-3xl bg-surface px-4 pt-5 pb-safe-offset-3">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <View className="items-center">
            <SystemPicker
              {...pickerProps}
              display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
              accentColor={useColor('accent')}
              value={selectedValue}
              onValueChange={(_, date) => setSelectedValue(date)}
            />
          </View>
          <Button label="Done" onPress={() => onConfirm(selectedValue)} />
          <Button label="Cancel" variant="text" onPress={onDismiss} />
        </View>
      </View>
    </Modal>
  );
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
