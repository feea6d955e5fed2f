import type { PageProps } from '@/navigation/params';
import { CurrentCheckIn } from './components/CurrentCheckIn';
import { PastCheckIn } from './components/PastCheckIn';

export function CheckInPage({ route: { params } }: PageProps<'CheckIn'>) {
  return params ? <PastCheckIn checkIn={params.pastCheckIn} /> : <CurrentCheckIn />;
}
