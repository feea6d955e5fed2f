import { MINUTE_MS } from '@mesura/core/days';
import { announceMessage } from './announce';

const NOW = new Date('2027-01-07T12:00:00Z');

test.each([
  { previousRole: 'user', minutesAgo: 14, expectedCount: 0 },
  { previousRole: 'user', minutesAgo: 15, expectedCount: 1 },
  { previousRole: 'team', minutesAgo: 1, expectedCount: 1 },
])(
  'a message $minutesAgo min after a $previousRole message sends $expectedCount emails',
  async ({ previousRole, minutesAgo, expectedCount }) => {
    const mail = { send: jest.fn() };
    const settings = { supportTeamEmails: ['team@mesura.test'] };
    const lastCursor = NOW.getTime() - minutesAgo * MINUTE_MS;
    const unansweredSince = previousRole === 'user' ? new Date(lastCursor) : null;
    await announceMessage(
      { mail, settings, now: () => NOW },
      { id: '1', lastCursor, unansweredSince },
    );
    expect(mail.send).toHaveBeenCalledTimes(expectedCount);
  },
);
