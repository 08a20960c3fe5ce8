import { useState } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { ActionSheet } from '@/ui/ActionSheet';
import { Avatar } from '@/ui/Avatar';
import { Disc } from '@/ui/Disc';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { makeStyles, radius, useColors } from '@/ui/theme';
import { usePhotoSources } from './use-photo-sources';

interface PhotoButtonProps {
  name: string;
  source: { uri: string } | null;
  /** There may be a photo that can't be shown, as when offline. */
  hasPhoto: boolean;
  size: number;
  /** Gets a base64 JPEG, or null to remove the photo. */
  onChange(photo: string | null): unknown;
  onView?(): void;
}

/** A face with a camera badge, which opens the ways to change it. */
export function PhotoButton({ name, source, hasPhoto, size, onChange, onView }: PhotoButtonProps) {
  const styles = useStyles();
  const { onAccent } = useColors();
  const [open, setOpen] = useState(false);
  const { take, choose, compressing, camera } = usePhotoSources();
  const title = name ? `Photo of ${name}` : 'Photo';

  return (
    <>
      <Tap
        label={hasPhoto ? 'Change photo' : 'Add photo'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={{ width: size }}
      >
        {name || source ? (
          <Avatar {...{ name, source, size }} />
        ) : (
          <Disc icon="person-outline" hue="gray" size={size} />
        )}
        <View style={styles.badge}>
          {compressing ? (
            <ActivityIndicator aria-label="Preparing the photo" color={onAccent} />
          ) : (
            <Icon name="camera" size={14} color="onAccent" />
          )}
        </View>
      </Tap>
      <ActionSheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        actions={[
          hasPhoto && !!onView && { label: 'View photo', icon: 'expand-outline', onPress: onView },
          { label: 'Take photo', icon: 'camera-outline', onPress: () => take(title, onChange) },
          { label: 'Choose from library', icon: 'images-outline', onPress: () => choose(onChange) },
          hasPhoto && {
            label: 'Remove photo',
            icon: 'trash-outline',
            danger: true,
            onPress: () => onChange(null),
          },
        ]}
      />
      {camera}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
