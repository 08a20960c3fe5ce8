import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, size, space } from '../theme';

export interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  required?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or else its hint beneath. */
export function Labelled({ label, hint, error, required, children }: LabelledProps) {
  return (
    <View style={layout.field}>
      {label ? (
        // The control carries the same words as its own name.
        <Text variant="label" aria-hidden>
          {required ? `${label} *` : label}
        </Text>
      ) : null}
      {children}
      {error ? <ErrorLine message={error} /> : hint ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

export function ErrorLine({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" style={layout.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="meta" color="danger">
        {message}
      </Text>
    </View>
  );
}

export const layout = StyleSheet.create({
  field: { gap: space.xs },
  error: { flexDirection: 'row', gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  fill: { flex: 1 },
});

/** The outlined box that inputs, pickers and dates share. */
export const useBoxStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  padded: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
