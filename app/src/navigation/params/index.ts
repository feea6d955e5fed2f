import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './account';
import type { BackupParams } from './backup';
import type { BarcodeParams } from './barcode';
import type { CoachParams } from './coach';
import type { DiaryParams } from './diary';
import type { HabitsParams } from './habits';
import type { RemindersParams } from './reminders';
import type { ScanParams } from './scan';
import type { SettingsParams } from './settings';
import type { SubscriptionParams } from './subscription';

export type TabParams = {
  Today: undefined;
  Fasting: undefined;
  Coach: undefined;
  Progress: undefined;
};

export type RouteParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  BackupParams &
  BarcodeParams &
  CoachParams &
  DiaryParams &
  HabitsParams &
  RemindersParams &
  ScanParams &
  SettingsParams &
  SubscriptionParams;

export type PageProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
