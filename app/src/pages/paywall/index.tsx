import { useIsPro } from '@/features/subscription/hooks';
import type { PageProps } from '@/navigation/params';
import { Offer } from './components/Offer';
import { WelcomeToPro } from './components/WelcomeToPro';
import { usePaywallState } from './hooks/usePaywallState';

export function PaywallPage({ route }: PageProps<'Paywall'>) {
  const { reason } = route.params;
  const paywall = usePaywallState();
  const isPro = useIsPro();
  if (isPro) return <WelcomeToPro reason={reason} wasRestored={paywall.wasRestored} />;
  return <Offer reason={reason} paywall={paywall} />;
}
