import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '@/runtime/context';
import { devApi } from '../devApi';
import { Action, Actions, Note, Section } from '../panel/parts';

/** Warns that the scripted model answered a photo that is not one of the sample plates. */
export function ScriptedAnswerNotice() {
  const { events, subscription } = useRuntime();
  const [isVisible, setVisible] = useState(false);

  useEffect(() => events.on(['diaryChanged'], () => setVisible(false)), [events]);
  useEffect(
    () =>
      subscription.usageStore.subscribe((usage, previousUsage) => {
        if (usage.scans <= previousUsage.scans) return;
        devApi<{ isUnknownPhoto: boolean }>('/plates/last-scan').then(
          ({ isUnknownPhoto }) => setVisible(isUnknownPhoto),
          () => setVisible(false),
        );
      }),
    [subscription],
  );

  if (!isVisible) return null;
  return (
    <View role="status" testID="dev-notice" style={styles.notice}>
      <Section title="This answer is scripted">
        <Note>
          No model looked at your photo. To use a real one, set AI_BASE_URL, AI_MODEL and AI_API_KEY
          in .env, then restart npm run dev.
        </Note>
        <Actions>
          <Action label="Dismiss" onPress={() => setVisible(false)} />
        </Actions>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { position: 'absolute', top: 104, left: 8, right: 8 } });
