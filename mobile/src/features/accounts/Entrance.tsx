import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '@/data/hooks';
import { Inline, Stack } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { TitleBar } from '@/ui/TitleBar';

interface EntranceProps {
  title: string;
  subtitle: string;
  /** Beneath the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The app's mark above one card: the frame of every screen that comes before a chapter. */
export function Entrance({ title, subtitle, footer, children }: EntranceProps) {
  const styles = useStyles();
  const { notice } = useSession();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Stack gap="xs" align="center">
            <Image
              source={require('../../../assets/icon.png')}
              accessibilityLabel=""
              style={styles.mark}
            />
            <Text variant="title" center>
              Chapter Recruitment
            </Text>
            <Text variant="secondary" center>
              PNMs, events and tasks in one place
            </Text>
          </Stack>
          <View style={styles.card}>
            <Stack gap="xs">
              <Inline>
                <TitleBar height={22} />
                <Text variant="display" role="heading" aria-level={1}>
                  {title}
                </Text>
              </Inline>
              <Text variant="secondary">{subtitle}</Text>
            </Stack>
            {notice ? <Notice message={notice} /> : null}
            {children}
          </View>
          {footer}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.signInPage },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  mark: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tint.gold.border,
  },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.signInCard,
    boxShadow: `0 8px 16px -6px ${colors.shadow}`,
  },
}));
