import { View } from 'react-native';
import { useClient, useConnection, useSession } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { ErrorState } from '@/ui/ErrorState';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';
import { Loading } from '@/ui/Loading';
import { makeStyles } from '@/ui/theme';

/** Shown until the device has a copy of the chapter to draw from. */
export function FirstSync() {
  const styles = useStyles();
  const client = useClient();
  const { phase, error } = useSession();
  const { pending, notSent } = useConnection();
  const { attempt, confirm } = useFeedback();

  async function signOut() {
    const unsent = pending + notSent;
    const message = `${plural(unsent, 'unsent change')} on this device will be lost.`;
    if (
      unsent &&
      !(await confirm({ title: 'Sign out?', message, action: 'Sign out', danger: true }))
    )
      return;
    await attempt(client.signOut);
  }

  return (
    <View style={styles.page}>
      {error ? (
        <>
          <ErrorState
            title="Couldn't load your chapter"
            message={error}
            onRetry={() => attempt(client.refresh)}
          />
          <Button label="Sign out" variant="quiet" onPress={signOut} />
        </>
      ) : (
        <Loading message={phase === 'loading' ? 'Loading your chapter' : undefined} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
