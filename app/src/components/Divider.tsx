import { View } from 'react-native';
import { useTheme } from '@/styles/theme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
