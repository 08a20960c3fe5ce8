import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { radius, useColors, type Hue } from './theme';

interface DiscProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
  square?: boolean;
}

/** An icon on a tint of its hue. */
export function Disc({ icon, hue = 'gold', size = 36, square }: DiscProps) {
  const tint = useColors().tint[hue];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: square ? radius.sm : radius.round,
        borderWidth: 1,
        borderColor: tint.border,
        backgroundColor: tint.fill,
      }}
    >
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color="star"
        hue={hue === 'gold' ? undefined : hue}
      />
    </View>
  );
}
