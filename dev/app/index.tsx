import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each side loads libraries that the other cannot, so only one is required.
const { Root }: typeof import('./src/browser') | typeof import('./src/phone') =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./src/browser') : require('./src/phone');

registerRootComponent(Root);
