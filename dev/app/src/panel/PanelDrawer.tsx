import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DevPanel } from './DevPanel';
import { closeDrawer, drawer, openDrawer } from './drawer';
import { Action, panelColors } from './parts';

/** Where there is no room beside the app, a handle on the screen's edge opens the panel. */
export function PanelDrawer() {
  const { open } = useStore(drawer);
  const insets = useSafeAreaInsets();
  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={12}
        onPress={openDrawer}
        style={styles.handle}
      />
    );
  }
  return (
    <Modal onRequestClose={closeDrawer}>
      <View style={[styles.bar, { paddingTop: insets.top + 12 }]}>
        <Action label="Close dev panel" onPress={closeDrawer} />
      </View>
      <DevPanel />
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 10,
    height: 64,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: panelColors.control,
    opacity: 0.55,
  },
  bar: { alignItems: 'flex-end', paddingHorizontal: 12, backgroundColor: panelColors.page },
});
