import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/** Slate, so that nobody takes the panel for part of the app. */
export const panelColors = {
  page: '#171c26',
  section: '#222a38',
  control: '#364155',
  text: '#eef2f8',
  note: '#aeb9cc',
  accent: '#9cc2ff',
  error: '#ffb0b0',
};

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Note({ children }: { children: ReactNode }) {
  return (
    <Text selectable style={styles.note}>
      {children}
    </Text>
  );
}

export function Actions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

interface ActionProps {
  label: string;
  selected?: boolean;
  onPress: () => unknown;
}

/** A button that waits for its work and shows why it failed. */
export function Action({ label, selected, onPress }: ActionProps) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run() {
    setBusy(true);
    setError(undefined);
    try {
      await onPress();
    } catch (thrown) {
      setError(String(thrown));
    }
    setBusy(false);
  }

  return (
    <>
      <Pressable
        role="button"
        disabled={busy}
        onPress={() => void run()}
        style={({ pressed }) => [
          styles.action,
          selected && styles.selected,
          (pressed || busy) && styles.dimmed,
        ]}
      >
        <Text style={[styles.label, selected && styles.selectedLabel]}>{label}</Text>
      </Pressable>
      {error && <Text style={styles.error}>{error}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  section: { backgroundColor: panelColors.section, borderRadius: 10, padding: 12, gap: 8 },
  title: { color: panelColors.text, fontSize: 14, fontWeight: '700' },
  note: { color: panelColors.note, fontSize: 12, lineHeight: 17 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    backgroundColor: panelColors.control,
    borderRadius: 6,
    paddingHorizontal: 10,
    paddingVertical: 9,
    maxWidth: '100%',
  },
  selected: { backgroundColor: panelColors.accent },
  dimmed: { opacity: 0.6 },
  label: { color: panelColors.text, fontSize: 12, fontWeight: '600' },
  selectedLabel: { color: panelColors.page },
  error: { color: panelColors.error, fontSize: 12, width: '100%' },
});
