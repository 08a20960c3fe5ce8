import { View } from 'react-native';
import { Chip } from '../Chip';
import { Labelled, layout } from './Labelled';
import { useField, type FieldProps } from './use-field';

interface ChoiceFieldProps extends FieldProps {
  options: readonly { value: string | number; label: string }[];
  /** Tapping the chosen chip again sets null. */
  clearable?: boolean;
}

/** One of a few choices, all in view. */
export function ChoiceField({ options, clearable, ...field }: ChoiceFieldProps) {
  const { value, setValue, error } = useField<string | number | null>(field);
  return (
    <Labelled {...field} error={error}>
      <View role="radiogroup" aria-label={field.label} style={layout.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => setValue(clearable && option.value === value ? null : option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
