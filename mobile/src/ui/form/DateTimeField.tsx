import moment from 'moment';
import { View } from 'react-native';
import { DateTimeInput } from '@/device/DateTimeInput';
import { IconButton } from '../IconButton';
import { space, typography, useColors } from '../theme';
import { Labelled, layout, useBoxStyles } from './Labelled';
import { useField, type FieldProps } from './use-field';

interface DateTimeFieldProps extends FieldProps {
  /** Offers a button that sets null. */
  clearable?: boolean;
  /** For moving another field along, as an event's end follows its start. */
  onChange?: (value: string | null, before: string | null) => void;
}

/** The value is an ISO 8601 time or null. It is shown and chosen in the device's zone. */
export function DateTimeField({ clearable, onChange, ...field }: DateTimeFieldProps) {
  const { value, setValue, error } = useField<string | null>(field);
  const colors = useColors();
  const box = useBoxStyles();

  function change(date: Date | null) {
    const next = date?.toISOString() ?? null;
    setValue(next);
    onChange?.(next, value);
  }

  return (
    <Labelled {...field} error={error}>
      <View style={[box.box, error ? box.invalid : null]}>
        <View style={layout.fill}>
          <DateTimeInput
            label={field.label}
            value={value ? new Date(value) : null}
            suggested={moment().add(1, 'hour').startOf('hour').toDate()}
            onChange={change}
            scheme={colors.scheme}
            style={{
              color: value ? colors.text : colors.placeholder,
              fontSize: typography.body.fontSize,
              padding: space.md,
            }}
          />
        </View>
        {clearable && value ? (
          <IconButton
            variant="plain"
            icon="close"
            label={`Clear ${field.label}`}
            onPress={() => change(null)}
          />
        ) : null}
      </View>
    </Labelled>
  );
}
