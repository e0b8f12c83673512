import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { strings } from '../../../i18n';
import { Button, Sheet, useSheet } from '../../ui';
import { PickerBox } from '../FieldFrame';
import type { DateInputProps } from './types';

// Read and written in local parts. Through UTC, a date lands a day off.
const modes = {
  date: {
    stored: 'YYYY-MM-DD',
    shown: 'D MMM YYYY',
    icon: 'calendar-blank-outline',
  },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'clock-outline' },
} as const;

export function DateInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: DateInputProps): ReactElement {
  const { stored, shown, icon } = modes[mode];
  const current = value === '' ? moment() : moment(value, stored);
  const sheet = useSheet();
  const [turnedTo, setTurnedTo] = useState(current.toDate());
  const pick = (date: Date): void => onChange(moment(date).format(stored));

  function open(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: current.toDate(),
        is24Hour: true,
        onValueChange: (_event, date) => pick(date),
      });
    } else {
      setTurnedTo(current.toDate());
      sheet.open();
    }
  }

  return (
    <>
      <PickerBox
        label={label}
        value={value === '' ? undefined : current.format(shown)}
        placeholder={strings.common.choose}
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {Platform.OS === 'ios' && (
        <Sheet
          {...sheet.props}
          title={label}
          footer={
            <Button
              label={strings.common.done}
              onPress={() => {
                pick(turnedTo);
                sheet.close();
              }}
            />
          }
        >
          <DateTimePicker
            testID="date-wheel"
            mode={mode}
            display="spinner"
            themeVariant="light"
            value={turnedTo}
            onValueChange={(_event, date) => setTurnedTo(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
