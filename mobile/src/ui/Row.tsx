import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Tick } from './Checkbox';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, size, space, type Hue } from './theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** A tinted disc at the start. */
  icon?: IconName;
  hue?: Hue;
  /** An avatar or other picture at the start. Nothing pressable. */
  leading?: ReactNode;
  /** A pill, a score or a count at the end. Nothing pressable. */
  status?: ReactNode;
  /** A control before the row, outside its press target: a task's tick. */
  control?: ReactNode;
  /** Controls after the row, outside its press target. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Makes the whole row a checkbox, with a tick at its end. */
  checked?: boolean;
  /** Washed gold: open in a split view, or the current choice. */
  selected?: boolean;
  /** Draws the row as a card of its own, as a stripe does too. */
  card?: boolean;
  stripe?: Hue;
  compact?: boolean;
  /** Strikes the title through. */
  done?: boolean;
  danger?: boolean;
  /** Lines for each of the title and the subtitle: 1 when compact, otherwise 2. */
  lines?: number;
  onPress?: () => unknown;
  onLongPress?: () => void;
  disabled?: boolean;
  /** What a screen reader says in place of the row's text. */
  label?: string;
  testID?: string;
  /** More lines beneath the subtitle. Nothing pressable. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, control, trailing, checked, compact, done, danger } = props;
  const styles = useStyles();
  const lines = props.lines ?? (compact ? 1 : 2);
  const selected = props.selected ?? checked;
  const isCard = props.card || props.stripe !== undefined;
  const mainStyle = [styles.main, compact && styles.compact, control ? styles.afterControl : null];

  const content = (
    <>
      {icon && <Disc icon={icon} hue={danger ? 'red' : props.hue} />}
      {props.leading}
      <View style={styles.texts}>
        <Text
          variant="strong"
          color={danger ? 'danger' : done ? 'muted' : 'text'}
          numberOfLines={lines}
          style={done && styles.struck}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </View>
      {props.status ? <View style={styles.status}>{props.status}</View> : null}
      {checked !== undefined && <Tick checked={checked} />}
      {props.chevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );

  const row = (
    <View testID={props.testID} style={[styles.row, selected && !isCard && styles.washed]}>
      {control ? <View style={styles.control}>{control}</View> : null}
      {props.onPress ? (
        <Tap
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          label={props.label}
          onPress={props.onPress}
          onLongPress={props.onLongPress}
          disabled={props.disabled}
          style={mainStyle}
        >
          {content}
        </Tap>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
  if (!isCard) return row;
  return (
    <Card rows stripe={props.stripe} selected={selected}>
      {row}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  washed: { backgroundColor: colors.tint.gold.fill },
  main: {
    flex: 1,
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  compact: { paddingVertical: space.sm },
  afterControl: { paddingLeft: space.xxs },
  texts: { flex: 1, gap: space.xxs },
  struck: { textDecorationLine: 'line-through' },
  status: { maxWidth: '45%', alignItems: 'flex-end', gap: space.xs },
  control: { paddingLeft: space.sm },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
  },
}));
