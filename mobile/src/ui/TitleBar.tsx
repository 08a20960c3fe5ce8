import { View } from 'react-native';
import { useColors } from './theme';

/** The short upright gold bar that stands before every title. */
export function TitleBar({ height = 16 }: { height?: number }) {
  const { accent } = useColors();
  return <View style={{ width: 3, height, borderRadius: 2, backgroundColor: accent }} />;
}
