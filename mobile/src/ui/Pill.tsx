import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, useColors, type Hue } from './theme';

interface PillProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

/** A status or a tag. It is not pressable: that is a `Chip`. */
export function Pill({ label, hue = 'gray', icon }: PillProps) {
  const tint = useColors().tint[hue];
  return (
    // The outer row keeps the pill at its text's width in a column that stretches its children.
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: tint.fill, borderColor: tint.border }]}>
        {icon && <Icon name={icon} size={12} hue={hue} />}
        <Text variant="badge" hue={hue} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.xs,
    borderWidth: 1,
  },
});
