import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Note, panelColors, Section } from '../panel/parts';
import { fetchEmails, type ReceivedEmail } from './mailbox';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_EMAIL_COUNT = 3;

export function MailboxSection() {
  const [emails, setEmails] = useState<ReceivedEmail[]>([]);

  useEffect(() => {
    // A failed poll keeps the previous list; the next one retries.
    const pollMailbox = () => fetchEmails().then(setEmails, () => undefined);
    void pollMailbox();
    const timer = setInterval(pollMailbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title="Mailbox">
      {emails.length === 0 && <Note>Sign in with any address, and its code appears here.</Note>}
      {emails.slice(0, VISIBLE_EMAIL_COUNT).map(({ id, to, subject, code }) => (
        <View key={id}>
          <Note>
            {to}: {subject}
          </Note>
          {!!code && (
            <Text selectable style={styles.code}>
              {code}
            </Text>
          )}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { color: panelColors.accent, fontSize: 20, fontWeight: '700', letterSpacing: 3 },
});
