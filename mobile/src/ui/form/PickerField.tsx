import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { Keyboard } from 'react-native';
import { formatNames } from '../format';
import { Icon } from '../Icon';
import { PickerSheet, type PickerSheetProps } from '../PickerSheet';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { Labelled, layout, useBoxStyles } from './Labelled';
import { useField, type FieldProps, type FieldState } from './use-field';

type PickerFieldProps = FieldProps &
  Pick<PickerSheetProps, 'items' | 'multiple' | 'noneLabel' | 'emptyMessage'> & {
    placeholder?: string;
  };

type Picked = string | string[] | null;

/** A choice from a long list. The value is an id or null, or with `multiple` a list of ids. */
export function PickerField(props: PickerFieldProps) {
  return <Picker {...props} {...useField<Picked>(props)} />;
}

const Picker = memo(function Picker(props: PickerFieldProps & FieldState<Picked>) {
  const { label, items, multiple, noneLabel, emptyMessage, placeholder } = props;
  const { value, setValue, error } = props;
  const [open, setOpen] = useState(false);
  const box = useBoxStyles();
  const ids = new Set([value ?? []].flat());
  const chosen = formatNames(items.filter(({ id }) => ids.has(id)).map(({ title }) => title));
  const shown = chosen || (placeholder ?? noneLabel ?? 'Choose');

  return (
    <Labelled {...props} error={error}>
      <Tap
        label={`${label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[box.box, box.padded, error ? box.invalid : null]}
      >
        <Text color={chosen ? 'text' : 'placeholder'} numberOfLines={2} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Tap>
      <PickerSheet
        {...{ items, multiple, noneLabel, emptyMessage }}
        visible={open}
        title={label}
        selected={[...ids]}
        onPick={(picked) => setValue(multiple ? picked : (picked[0] ?? null))}
        onClose={() => setOpen(false)}
      />
    </Labelled>
  );
}, isEqual);
