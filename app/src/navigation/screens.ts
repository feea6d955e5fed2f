import type { Route } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutPage } from '@/pages/about';
import { AccountPage } from '@/pages/account';
import { AddFoodPage } from '@/pages/addFood';
import { AddScanPhotoPage } from '@/pages/addScanPhoto';
import { AddWeightPage } from '@/pages/addWeight';
import { AiNotificationsPage } from '@/pages/aiNotifications';
import { BackupPage } from '@/pages/backup';
import { CheckInPage } from '@/pages/checkIn';
import { CheckInHistoryPage } from '@/pages/checkInHistory';
import { DeleteAccountPage } from '@/pages/deleteAccount';
import { DescribeMealPage } from '@/pages/describeMeal';
import { DietPage } from '@/pages/diet';
import { EditEntryPage } from '@/pages/editEntry';
import { EditFastPage } from '@/pages/editFast';
import { EndFastPage } from '@/pages/endFast';
import { FastHistoryPage } from '@/pages/fastHistory';
import { GetHelpPage } from '@/pages/getHelp';
import { GoalsPage } from '@/pages/goals';
import { LegalPage } from '@/pages/legal';
import { ManualEntryPage } from '@/pages/manualEntry';
import { MealPage } from '@/pages/meal';
import { CreateFoodPage, OwnFoodPage } from '@/pages/ownFood';
import { PantryPage } from '@/pages/pantry';
import { PantryItemsPage } from '@/pages/pantry/PantryItemsPage';
import { PaywallPage } from '@/pages/paywall';
import { QuietHoursPage } from '@/pages/quietHours';
import { CreateRecipePage, RecipePage } from '@/pages/recipe';
import { RemindersPage } from '@/pages/reminders';
import { PickBarcodePage, ScanBarcodePage } from '@/pages/scanBarcode';
import { ScanDraftPage } from '@/pages/scanDraft';
import { ScanLabelPage } from '@/pages/scanLabel';
import { ScanPhotoPage } from '@/pages/scanPhoto';
import { PickFoodPage, SearchPage } from '@/pages/search';
import { SettingsPage } from '@/pages/settings';
import { SignInPage } from '@/pages/signIn';
import { SignInCodePage } from '@/pages/signInCode';
import { SourcesPage } from '@/pages/sources';
import { SubscriptionPage } from '@/pages/subscription';
import { SupportPage } from '@/pages/support';
import { WaterPage } from '@/pages/water';
import { WeightEntriesPage } from '@/pages/weightEntries';
import type { PageProps, RouteParams } from './params';

export interface ScreenEntry<Props> {
  /** A function, so that a page's code runs when it first opens and not at launch. */
  page: () => (props: Props) => ReactNode;
  options?: NativeStackNavigationOptions;
  /** Also reachable from Welcome and Onboarding, where there may be no profile. */
  beforeOnboarding?: boolean;
}

type PushedRouteName = Exclude<keyof RouteParams, 'Welcome' | 'Onboarding' | 'Tabs'>;

/** For a page that draws its own sheet over the page before it. */
const overlay: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export const screens: { [Name in PushedRouteName]: ScreenEntry<PageProps<Name>> } = {
  AddFood: { page: () => AddFoodPage, options: overlay },
  ManualEntry: { page: () => ManualEntryPage },
  Search: { page: () => SearchPage },
  PickFood: { page: () => PickFoodPage },
  EditEntry: { page: () => EditEntryPage },
  Meal: { page: () => MealPage },
  Recipe: { page: () => RecipePage },
  CreateRecipe: { page: () => CreateRecipePage },
  OwnFood: { page: () => OwnFoodPage },
  CreateFood: { page: () => CreateFoodPage },

  ScanPhoto: { page: () => ScanPhotoPage, options: { animation: 'fade' } },
  DescribeMeal: { page: () => DescribeMealPage, options: { animation: 'fade' } },
  ScanDraft: { page: () => ScanDraftPage, options: { animation: 'fade' } },
  AddScanPhoto: { page: () => AddScanPhotoPage, options: { animation: 'fade' } },

  ScanBarcode: { page: () => ScanBarcodePage, options: { animation: 'fade' } },
  PickBarcode: { page: () => PickBarcodePage, options: { animation: 'fade' } },
  ScanLabel: { page: () => ScanLabelPage, options: { animation: 'fade' } },

  AddWeight: { page: () => AddWeightPage, options: overlay },
  WeightEntries: { page: () => WeightEntriesPage },
  Water: { page: () => WaterPage },
  CheckIn: { page: () => CheckInPage },
  CheckInHistory: { page: () => CheckInHistoryPage },
  EditFast: { page: () => EditFastPage, options: overlay },
  EndFast: { page: () => EndFastPage, options: overlay },
  FastHistory: { page: () => FastHistoryPage },

  Diet: { page: () => DietPage },
  Pantry: { page: () => PantryPage },
  PantryItems: { page: () => PantryItemsPage },
  GetHelp: { page: () => GetHelpPage },

  Reminders: { page: () => RemindersPage },
  QuietHours: { page: () => QuietHoursPage },
  AiNotifications: { page: () => AiNotificationsPage },

  Paywall: {
    page: () => PaywallPage,
    options: { presentation: 'fullScreenModal', animation: 'slide_from_bottom' },
  },
  Subscription: { page: () => SubscriptionPage },
  Legal: {
    page: () => LegalPage,
    options: { presentation: 'fullScreenModal' },
    beforeOnboarding: true,
  },

  Account: { page: () => AccountPage },
  DeleteAccount: { page: () => DeleteAccountPage },
  SignIn: { page: () => SignInPage, beforeOnboarding: true },
  SignInCode: { page: () => SignInCodePage, beforeOnboarding: true },
  Support: { page: () => SupportPage },

  Settings: { page: () => SettingsPage },
  Goals: { page: () => GoalsPage },
  About: { page: () => AboutPage },
  Sources: { page: () => SourcesPage, beforeOnboarding: true },

  Backup: { page: () => BackupPage },
};

function isModalRoute({ name }: Route<string>) {
  const screensByName: Record<string, ScreenEntry<never>> = screens;
  return screensByName[name]?.options?.presentation !== undefined;
}

/**
 * On iOS, a route above a modal defaults to a page sheet. KeyboardAvoidingView does not account
 * for the sheet's top offset, so the keyboard would cover the page's footer.
 */
export function getDefaultPresentation(routes: Route<string>[], routeKey: string) {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const isAboveModal = routes.some((route, index) => index < routeIndex && isModalRoute(route));
  return isAboveModal ? 'fullScreenModal' : undefined;
}
