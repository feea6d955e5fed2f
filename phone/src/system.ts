import { Linking } from 'react-native';
import type { System } from '@/ports/system';

export const createPhoneSystem = (): System => ({ openSettings: () => Linking.openSettings() });
