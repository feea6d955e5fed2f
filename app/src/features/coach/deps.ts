import type { Foundation } from '@/runtime/foundation';
import type { DiaryFeature } from '../diary';
import type { FastingFeature } from '../fasting';
import type { ProfileFeature } from '../profile';
import type { SubscriptionFeature } from '../subscription';
import type { WaterFeature } from '../water';
import type { WeightFeature } from '../weight';

export interface CoachDeps extends Foundation {
  diary: DiaryFeature;
  fasting: FastingFeature;
  profile: ProfileFeature;
  subscription: SubscriptionFeature;
  water: WaterFeature;
  weight: WeightFeature;
}
