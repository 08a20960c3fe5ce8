import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../SwitchRow';
import { space } from '../theme';
import { Labelled } from './Labelled';
import { useField, type FieldProps } from './use-field';

export function SwitchField({ disabled, ...field }: FieldProps & { disabled?: boolean }) {
  const { value, setValue, error } = useField<boolean>(field);
  return (
    <Labelled error={error}>
      <View style={styles.flush}>
        <SwitchRow
          title={field.label}
          subtitle={field.hint}
          value={value}
          onChange={setValue}
          disabled={disabled}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // A row brings its own padding, which the form has given already.
  flush: { marginLeft: -space.lg, marginRight: -space.md, marginVertical: -space.sm },
});
