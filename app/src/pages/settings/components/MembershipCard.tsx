import { MembershipSummary } from '@/features/subscription/components/MembershipSummary';
import { useNavigator } from '@/navigation/useNavigator';

export function MembershipCard() {
  const navigation = useNavigator();
  return <MembershipSummary onManage={() => navigation.navigate('Subscription')} />;
}
