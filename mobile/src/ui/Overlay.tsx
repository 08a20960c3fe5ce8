import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { FormikContext } from 'formik';
import { useContext, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

/**
 * Draws above the whole app. Paper's portal mounts its children elsewhere in the tree, so the
 * screen's navigation and form are handed across.
 */
export function Overlay({ children }: { children: ReactNode }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useContext(FormikContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <FormikContext value={form}>{children}</FormikContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
