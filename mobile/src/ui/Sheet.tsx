import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardTop } from '@/device/keyboard';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { TitleBar } from './TitleBar';
import { useDialogFocus } from './use-dialog-focus';
import { useIsWide } from './use-is-wide';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons, kept in a row beneath the body and above the keyboard. */
  actions?: ReactNode;
  /** False gives a tall body with no padding, for a child that scrolls by itself. */
  scroll?: boolean;
  /** A dialog in the middle of a phone's screen. At laptop width every sheet is one. */
  centered?: boolean;
  children?: ReactNode;
}

/** A titled panel over the screen. Its children are mounted only while it is visible. */
export function Sheet({ visible, ...props }: SheetProps) {
  if (!visible) return null;
  return (
    <Overlay>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel(props: Omit<SheetProps, 'visible'>) {
  const { title, onClose, actions, scroll = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  const centered = useIsWide() || props.centered;
  const dialog = useRef<View>(null);
  useDialogFocus(dialog, onClose);

  return (
    <View style={[StyleSheet.absoluteFill, { maxHeight: keyboardTop }]}>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={centered ? styles.middle : styles.bottom}
        contentContainerStyle={[styles.frame, centered && styles.narrow, !scroll && styles.tall]}
      >
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          style={[
            styles.panel,
            centered ? styles.rounded : { paddingBottom: keyboardTop ? 0 : insets.bottom },
            !scroll && styles.fill,
          ]}
        >
          <View style={styles.header}>
            <TitleBar height={18} />
            <Text variant="heading" role="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </Modal>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  middle: { padding: space.xl },
  bottom: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xl },
  frame: { width: '100%', maxHeight: '100%', alignSelf: 'center', borderRadius: radius.lg },
  narrow: { maxWidth: 480 },
  tall: { height: 640 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rounded: { borderRadius: radius.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
