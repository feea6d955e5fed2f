import { clockTimeOf, wallClock } from '@mesura/core/days';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime, useTimeZone } from '@/runtime/context';
import { panelColors } from '../panel/parts';
import { isLocalPush, type LocalPush } from './localPush';

/** What the phone's system would show. On a phone, the system does. */
export function NotificationBanner() {
  const { push } = useRuntime().services;
  return isLocalPush(push) ? <LatestNotification push={push} /> : null;
}

function LatestNotification({ push }: { push: LocalPush }) {
  const shown = useStore(push.centre, (state) => state.shown);
  const timeZone = useTimeZone();
  const latest = shown.at(-1);
  if (!latest) return null;

  const time = clockTimeOf(wallClock(latest.at, timeZone).minutes);
  const earlier = shown.length > 1 ? ` · +${shown.length - 1}` : '';
  return (
    <View role="status" aria-label="Notification" testID="dev-notice" style={styles.banner}>
      <Pressable role="button" onPress={() => push.tap(latest)} style={styles.content}>
        <Text style={styles.source}>{`Mesura · ${time}${earlier}`}</Text>
        <Text style={styles.title}>{latest.title}</Text>
        <Text style={styles.body}>{latest.body}</Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss notifications"
        onPress={() => push.centre.setState({ shown: [] })}
        style={styles.dismiss}
      >
        <Text style={styles.title}>×</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: panelColors.section,
    boxShadow: '0 8px 24px #0006',
  },
  content: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
  source: { color: panelColors.note, fontSize: 12 },
  title: { color: panelColors.text, fontSize: 15, fontWeight: '700' },
  body: { color: panelColors.text, fontSize: 14 },
  dismiss: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
});
