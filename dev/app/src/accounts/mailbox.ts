import { devApi } from '../devApi';

export interface ReceivedEmail {
  id: string;
  to: string;
  subject: string;
  code?: string;
}

/** Returns the emails that the dev SMTP server has received, newest first. */
export const fetchEmails = () => devApi<ReceivedEmail[]>('/mailbox');
