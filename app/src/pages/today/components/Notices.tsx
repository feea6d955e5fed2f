import { GoalReachedCard } from '@/features/profile/components/GoalReachedCard';
import { UnconfirmedReadingCard } from '@/features/weight/components/UnconfirmedReadingCard';
import { CheckInAnnouncement } from './CheckInAnnouncement';
import { CompleteDayCard } from './CompleteDayCard';
import { OutdatedConsentCard } from './OutdatedConsentCard';

/** Each renders only while it has something to tell or ask. */
export function Notices() {
  return (
    <>
      <CompleteDayCard />
      <UnconfirmedReadingCard />
      <GoalReachedCard />
      <CheckInAnnouncement />
      <OutdatedConsentCard />
    </>
  );
}
