import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useColors, type Space } from './theme';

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
  const layout: ViewStyle = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

/** Children in a row, 8 apart and centred on each other. */
export function Inline({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  const row: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" {...rest} style={[row, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
