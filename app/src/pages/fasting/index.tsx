import { Screen } from '@/components/Screen';
import { FastingHeader } from './components/FastingHeader';
import { RecentFasts } from './components/RecentFasts';
import { SchedulePicker } from './components/SchedulePicker';
import { TimerCard } from './components/TimerCard';

export function FastingPage() {
  return (
    <Screen header={<FastingHeader />}>
      <SchedulePicker />
      <TimerCard />
      <RecentFasts />
    </Screen>
  );
}
