import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import palette, { IS_DARK } from '../../constants/palette';
import Button from '../Button';
import Sheet from '../overlay/Sheet';
import InputButton from './InputButton';

/** The phone's picker for `mode` (`date` or `time`): a system dialog on Android, a sheet on iOS. */
export default function NativeDateTimeInput({ label, mode, date, onPick, minimumDate, maximumDate, ...buttonProps }) {
  const [draftDate, setDraftDate] = useState(null);
  const pickerProps = { mode, minimumDate, maximumDate };

  function openPicker() {
    if (Platform.OS === 'ios') setDraftDate(date);
    else {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: date,
        is24Hour: true,
        onValueChange: (_event, pickedDate) => onPick(pickedDate),
      });
    }
  }

  function confirmDraft() {
    onPick(draftDate);
    setDraftDate(null);
  }

  return (
    <>
      <InputButton label={label} icon={mode === 'date' ? 'calendar' : 'time'} onPress={openPicker} {...buttonProps} />
      {draftDate && (
        <Sheet title={label} onClose={() => setDraftDate(null)} footer={<Button label="Done" onPress={confirmDraft} />}>
          <DateTimePicker
            {...pickerProps}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={palette.accent}
            themeVariant={IS_DARK ? 'dark' : 'light'}
            onValueChange={(_event, pickedDate) => setDraftDate(pickedDate)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
