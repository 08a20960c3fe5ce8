import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreAppearance } from '@/app/appearance';
import { Root } from '@/app/Root';
import { startDeviceClient } from '@/data/device-client';
import { restoreHeldLink } from '@/navigation/held-link';

void preventAutoHideAsync();

const { client, started } = startDeviceClient();
const restoring = Promise.allSettled([started, restoreAppearance(), restoreHeldLink()]);

/** Keeps the splash screen up until the first screen can be drawn, from the cache and in the right colours. */
export function App() {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    if (restored) void hideAsync();
    else void restoring.then(() => setRestored(true));
  }, [restored]);

  return restored ? <Root client={client} /> : null;
}
