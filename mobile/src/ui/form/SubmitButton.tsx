import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { space } from '../theme';
import { ErrorLine } from './Labelled';
import { useFormState } from './use-field';

/** Submits the surrounding form, and shows above itself any failure that no field shows. */
export function SubmitButton({ grow = true, ...button }: Omit<ButtonProps, 'onPress' | 'loading'>) {
  const { submit, isSubmitting, problem } = useFormState();
  return (
    <View style={[styles.column, grow && styles.grow]}>
      {problem ? <ErrorLine message={problem} /> : null}
      <Button {...button} onPress={submit} loading={isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm, flexShrink: 1 },
  grow: { flexGrow: 1 },
});
