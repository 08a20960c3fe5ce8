import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';
import { TitleBar } from '../TitleBar';

export function FormGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <View style={styles.title}>
          <TitleBar />
          <Text variant="strong" role="heading">
            {title}
          </Text>
        </View>
      ) : null}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

/** Short fields side by side, which wrap when the screen is narrow. */
export function FieldRow({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map((child, index) =>
        child ? (
          <View key={index} style={styles.cell}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  card: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: 130 },
}));
