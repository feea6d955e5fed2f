import { Linking } from 'react-native';
import { logError } from '@/errors/logError';
import { apiUrl, devApi } from '../devApi';
import { Action, Actions, Note, Section } from '../panel/parts';

const SAMPLE_REPLY = "Thanks for writing! We're looking into it and will keep you posted here.";

async function sendSampleReply() {
  const { isSent } = await devApi<{ isSent: boolean }>('/support/reply', { text: SAMPLE_REPLY });
  if (!isSent) throw new Error('No support thread exists. Send a message from Settings first.');
}

const logSampleError = () => logError('sample', new Error('The log omits this text: 85 kg'));

export function SupportSection() {
  return (
    <Section title="Support">
      <Actions>
        <Action label="Open the team inbox" onPress={() => Linking.openURL(`${apiUrl}/inbox`)} />
        <Action label="Send a team reply" onPress={sendSampleReply} />
        <Action label="Log a sample error" onPress={logSampleError} />
      </Actions>
      <Note>Sign in to the inbox as team@mesura.test. Its code appears under Mailbox.</Note>
    </Section>
  );
}
