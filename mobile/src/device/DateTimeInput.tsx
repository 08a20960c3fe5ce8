import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text, type TextStyle } from 'react-native';

export interface DateTimeInputProps {
  label: string;
  value: Date | null;
  /** Null when a browser's field is emptied. */
  onChange: (value: Date | null) => void;
  /** Where the picker starts while there is no value. */
  suggested: Date;
  scheme: 'light' | 'dark';
  style: Pick<TextStyle, 'color' | 'fontSize'> & { padding: number };
}

/** Shows a moment in the device's zone, and opens the platform's own picker. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { label, value, onChange, suggested, scheme, style } = props;
  const [expanded, setExpanded] = useState(false);
  const shown = value ? moment(value).format('ddd, MMM D, YYYY · h:mm A') : 'Choose';

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return askDateThenTime(value ?? suggested, onChange);
    // The wheel reports only changes, so the time that it opens on must count as chosen.
    if (!value) onChange(suggested);
    setExpanded(!expanded || !value);
  }

  return (
    <>
      <Pressable role="button" aria-label={`${label}: ${shown}`} onPress={open}>
        {({ pressed }) => <Text style={[style, pressed && { opacity: 0.65 }]}>{shown}</Text>}
      </Pressable>
      {expanded && value && (
        <DateTimePicker
          mode="datetime"
          display="spinner"
          themeVariant={scheme}
          value={value}
          onValueChange={(_event, chosen) => onChange(chosen)}
        />
      )}
    </>
  );
}

/** Android has no picker for both at once. */
function askDateThenTime(value: Date, onChange: (value: Date) => void) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    onValueChange: (_event, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_event, chosen) => onChange(chosen),
      }),
  });
}
