import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import type { Action } from './Section';
import { Button } from './Button';
import { Text } from './Text';
import { radius, space, useColors, type Hue } from './theme';

const TONES = {
  info: { hue: 'blue', icon: 'information-circle' },
  success: { hue: 'green', icon: 'checkmark-circle' },
  warning: { hue: 'orange', icon: 'warning' },
  error: { hue: 'red', icon: 'alert-circle' },
} satisfies Record<string, { hue: Hue; icon: IconName }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  actions?: readonly Action[];
  /** More beneath the message, such as the row of a likely duplicate. */
  children?: ReactNode;
}

/** A message in the flow of the page. Warnings and errors are announced when they appear. */
export function Notice({ tone = 'info', title, message, icon, actions, children }: NoticeProps) {
  const { hue, icon: toneIcon } = TONES[tone];
  const tint = useColors().tint[hue];
  return (
    <View style={[styles.notice, { backgroundColor: tint.fill, borderColor: tint.border }]}>
      <Inline align="flex-start" role={tone === 'warning' || tone === 'error' ? 'alert' : 'status'}>
        <Icon name={icon ?? toneIcon} hue={hue} />
        <Stack gap="xxs" grow>
          {title ? (
            <Text variant="strong" hue={hue}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color="text">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Inline>
      {children}
      {actions?.length ? (
        <Inline wrap>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="outline" small />
          ))}
        </Inline>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1 },
});
