import { useWindowDimensions } from 'react-native';
import { size } from './theme';

/** True at laptop width. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
