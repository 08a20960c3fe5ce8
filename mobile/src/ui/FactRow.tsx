import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, type Hue } from './theme';

interface FactRowProps {
  label: string;
  value: string;
  icon?: IconName;
  hue?: Hue;
  onPress?: () => unknown;
  /** Controls outside the press target, in place of the chevron: call, text, copy. */
  trailing?: ReactNode;
}

/** A small grey label over its value. */
export function FactRow({ label, value, icon, hue, onPress, trailing }: FactRowProps) {
  const content = (
    <>
      {icon && <Disc icon={icon} hue={hue} />}
      <View style={styles.texts}>
        <Text variant="meta">{label}</Text>
        <Text variant="secondary" color="text" selectable={!onPress} style={styles.value}>
          {value}
        </Text>
      </View>
      {onPress && !trailing && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  return (
    <Inline gap="none" style={styles.row}>
      {onPress ? (
        <Tap label={`${label}: ${value}`} onPress={onPress} style={styles.main}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.md },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  texts: { flex: 1 },
  value: { fontWeight: '600' },
});
