import { ActivityIndicator } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';

export function Loading({ message }: { message?: string }) {
  const { accent } = useColors();
  return (
    <Stack align="center" justify="center" padding="xxl" style={{ flexGrow: 1 }}>
      <ActivityIndicator size="large" color={accent} aria-label={message ?? 'Loading'} />
      {message ? (
        <Text variant="secondary" center>
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
