import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, styleEach, useColors, type Space } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children in a column, 12 apart. */
export function Stack({ gap = 'md', padding, align, justify, grow, style, ...rest }: BoxProps) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        grow && styles.grow,
        style,
        padding && { padding: space[padding] },
        align && { alignItems: align },
        justify && { justifyContent: justify },
      ]}
    />
  );
}

/** Children in a row, 8 apart and centred on each other. */
export function Inline({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  return <Stack gap="sm" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })));
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
