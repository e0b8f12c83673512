import { View } from 'react-native';
import { dateDialog } from '../device/dateDialog';

export const DateTimePickerAndroid = {
  open({ onValueChange }) {
    dateDialog.choose = (date) => {
      dateDialog.choose = undefined;
      onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
    };
  },
};

/** The wheel of iOS. */
export default function DateTimePicker({ testID, onValueChange }) {
  const onChange = (event) =>
    onValueChange(event, new Date(event.nativeEvent.timestamp));
  return <View testID={testID} {...{ onChange }} />;
}
