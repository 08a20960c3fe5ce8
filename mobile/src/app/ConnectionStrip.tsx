import { useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { plural } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

/** Says nothing of writes on their way while online, since rows would jump under the thumb. */
export function ConnectionStrip() {
  const { online, pending, notSent } = useConnection();
  const { navigate } = useNavigator();
  const { name } = useRoute();
  const { orange, red } = useColors().tint;

  return (
    <>
      {!online && (
        <View role="status" style={[styles.strip, { backgroundColor: orange.fill }]}>
          <Icon name="cloud-offline-outline" size={16} hue="orange" />
          <Text variant="label" hue="orange">
            {pending > 0
              ? `Offline · ${plural(pending, 'change')} waiting to send`
              : 'Offline · showing what this device has'}
          </Text>
        </View>
      )}
      {notSent > 0 && name !== 'NotSent' && (
        <Tap
          onPress={() => navigate('NotSent')}
          style={[styles.strip, { backgroundColor: red.fill }]}
        >
          <Icon name="alert-circle-outline" size={16} hue="red" />
          <Text variant="label" hue="red">
            {plural(notSent, 'change')} not sent · Review
          </Text>
          <Icon name="chevron-forward" size={14} hue="red" />
        </Tap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
});
