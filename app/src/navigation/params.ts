import type { LabelReply } from '@mesura/core/contract/label';
import type { ClockTime, Day } from '@mesura/core/days';
import type { Placement } from '@mesura/core/diary/entry';
import type { Portion } from '@mesura/core/diary/portion';
import type { LegalDocumentName } from '@mesura/core/legal/document';
import type { Slot } from '@mesura/core/nutrition';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CheckIn } from '@/db/schema/checkIns';
import type { FastSession, WeightEntry } from '@/db/schema/habits';
import type { StepName } from '@/db/schema/onboarding';
import type { FastDraft } from '@/features/fasting';
import type { SourceTopic } from '@/features/sources/topics';

/** Where in the diary a scanned meal will go. A retake also passes its time and its note or description. */
export type ScanTarget = { date: Day; slot: Slot; time?: ClockTime; text?: string };

export type PaywallReason =
  | 'scans'
  | 'labels'
  | 'coach'
  | 'weeklyReview'
  | 'ideas'
  | 'aiNotifications'
  | 'earlyAccess'
  | 'settings';

/** What each page that is opened with `useRequestResult` returns. */
export type RouteResults = {
  PickFood: Portion[];
  PickBarcode: Portion;
  CreateRecipe: Portion;
  CreateFood: Portion;
  ScanLabel: LabelReply;
};

export type ResultRequest = { requestId: string };

export type TabParams = {
  Today: undefined;
  Fasting: undefined;
  Coach: undefined;
  Progress: undefined;
};

export type RouteParams = {
  Welcome: undefined;
  Onboarding: { stepName: StepName };
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  AddFood: { slot?: Slot } | undefined;
  ManualEntry: Placement & { barcode?: string; name?: string };
  Search: Placement;
  PickFood: ResultRequest & { query?: string; single?: boolean };
  EditEntry: { id: string };
  Meal: { id: string };
  Recipe: { id: string };
  CreateRecipe: ResultRequest & { name?: string; ingredients?: Portion[]; servingCount?: number };
  /** With a `barcode`, a new Food that starts from that bundled product. */
  OwnFood: { id: string } | { barcode: string };
  CreateFood: ResultRequest & { name?: string; label?: LabelReply };

  /** With `draftId`, the camera continues that draft's photos. */
  ScanPhoto: ScanTarget & { draftId?: string };
  DescribeMeal: ScanTarget;
  ScanDraft: { id: string };
  AddScanPhoto: { id: string };

  ScanBarcode: Placement;
  PickBarcode: ResultRequest;
  ScanLabel: ResultRequest;

  /** With `entry`, the sheet edits that entry. */
  AddWeight: { entry: WeightEntry } | undefined;
  WeightEntries: undefined;
  Water: undefined;
  CheckIn: { pastCheckIn: CheckIn } | undefined;
  CheckInHistory: undefined;
  /** Without `fast`, the sheet adds a past fast. */
  EditFast: { fast: FastDraft } | undefined;
  /** `fast` is the active fast, whose timer was probably left running. */
  EndFast: { fast: FastSession };
  FastHistory: undefined;

  Diet: undefined;
  Pantry: undefined;
  PantryItems: undefined;
  GetHelp: undefined;

  Reminders: undefined;
  QuietHours: undefined;
  AiNotifications: undefined;

  Paywall: { reason: PaywallReason };
  Subscription: undefined;
  Legal: { document: LegalDocumentName };

  Account: undefined;
  DeleteAccount: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Support: undefined;

  Settings: undefined;
  Goals: undefined;
  About: undefined;
  Sources: { topic: SourceTopic };

  Backup: undefined;
};

export type PageProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
