import type { Context } from '../context';
import { serveAccountDeletion } from './accountDeletion';
import { serveAppleSignIn } from './appleSignIn';
import { serveEmailSignIn } from './emailSignIn';
import { serveGuestSessions } from './guestSessions';

export function serveAuth(context: Context) {
  serveGuestSessions(context);
  serveEmailSignIn(context);
  serveAppleSignIn(context);
  serveAccountDeletion(context);
}
