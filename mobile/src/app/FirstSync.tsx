import { View } from 'react-native';
import { useClient, useSession } from '@/data/hooks';
import { useSignOut } from '@/features/accounts/use-sign-out';
import { Button } from '@/ui/Button';
import { ErrorState } from '@/ui/ErrorState';
import { useFeedback } from '@/ui/feedback';
import { Loading } from '@/ui/Loading';
import { makeStyles } from '@/ui/theme';

/** Shown until the device has a copy of the chapter to draw from. */
export function FirstSync() {
  const styles = useStyles();
  const client = useClient();
  const { phase, error } = useSession();
  const { attempt } = useFeedback();
  const signOut = useSignOut();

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
