import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { plural } from './format';

const STARS = [1, 2, 3, 4, 5];

function Star({ fill, size }: { fill: number; size: number }) {
  if (fill < 0.25) return <Icon name="star-outline" size={size} color="outline" />;
  return <Icon name={fill < 0.75 ? 'star-half' : 'star'} size={size} color="star" />;
}

/** A rating out of five, to the nearest half star. */
export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <Inline gap="xxs" accessible role="img" aria-label={`${value} out of 5 stars`}>
      {STARS.map((star) => (
        <Star key={star} fill={value - star + 1} size={size} />
      ))}
    </Inline>
  );
}

/** One star and an average, such as 4.50, for a list row. */
export function Rating({ value }: { value: number }) {
  return (
    <Inline gap="xs">
      <Star fill={1} size={13} />
      <Text variant="label" color="text" bold>
        {value.toFixed(2)}
      </Text>
    </Inline>
  );
}

interface StarsInputProps {
  value: number | null;
  /** Tapping the chosen star again gives null. */
  onChange: (value: number | null) => void;
  label?: string;
}

export function StarsInput({ value, onChange, label = 'Rating' }: StarsInputProps) {
  return (
    <Inline gap="none" role="radiogroup" aria-label={label}>
      {STARS.map((star) => (
        <Tap
          key={star}
          role="radio"
          aria-checked={star === value}
          label={plural(star, 'star')}
          onPress={() => onChange(star === value ? null : star)}
          style={styles.target}
        >
          <Star fill={(value ?? 0) - star + 1} size={28} />
        </Tap>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center' } });
