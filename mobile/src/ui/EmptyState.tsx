import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';
import { space, type Hue } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence on what to do next. */
  message?: string;
  hue?: Hue;
  /** Smaller, for one section of a page. */
  compact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, hue, compact, children }: EmptyStateProps) {
  return (
    <View style={[styles.state, !compact && styles.roomy]}>
      <Disc icon={icon} hue={hue} size={compact ? 44 : 72} />
      <Text variant={compact ? 'strong' : 'heading'} center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.xs, padding: space.lg },
  roomy: { paddingVertical: space.xxl },
  title: { marginTop: space.sm },
  message: { maxWidth: 290 },
  actions: { gap: space.sm, marginTop: space.md, maxWidth: '100%' },
});
