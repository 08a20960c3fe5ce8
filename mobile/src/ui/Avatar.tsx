import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { initialsOf } from './format';
import { Text } from './Text';
import { hueFor, radius, useColors } from './theme';

interface AvatarProps {
  name: string;
  /** A photo. The initials show until it loads, and if it never does. */
  source?: ImageSource | null;
  size?: number;
  /** Rounded corners in place of a circle, for a grid of faces. */
  square?: boolean;
}

/** Decorative: show the name beside it. */
export function Avatar({ name, source, size = 40, square }: AvatarProps) {
  const hue = hueFor(name);
  const shape = {
    width: size,
    height: size,
    borderRadius: square ? radius.md : radius.round,
    backgroundColor: useColors().tint[hue].fill,
  };
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text hue={hue} bold allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
        {initialsOf(name)}
      </Text>
      {source && (
        // Without the key, a recycled list row shows the last person's face while this one loads.
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          // Nothing wipes the disk cache when someone signs out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
