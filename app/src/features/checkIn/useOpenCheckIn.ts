import { useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';

/** Opens the current check-in, after the Paywall for a free user. */
export function useOpenCheckIn() {
  const navigation = useNavigator();
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  return useAction(async () => {
    if (isPro || (await openPaywall('weeklyReview'))) navigation.navigate('CheckIn');
  }).run;
}
