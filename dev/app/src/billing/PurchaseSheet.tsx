import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Note, panelColors, Section } from '../panel/parts';
import { storeSheet } from './sheet';

/** Stands where the phone would show the store's own sheet. */
export function PurchaseSheet() {
  const { question } = useStore(storeSheet);
  if (!question) return null;
  const { title, detail, choices, answer } = question;

  return (
    <Modal transparent aria-label="Local store" onRequestClose={() => answer(choices.at(-1) ?? '')}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <Note>Local store</Note>
          <Section title={title}>
            <Note>{detail}</Note>
            {choices.map((choice, index) => (
              <Button
                key={choice}
                label={choice}
                size="medium"
                variant={index === 0 ? 'primary' : 'glass'}
                onPress={() => answer(choice)}
              />
            ))}
          </Section>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000066' },
  sheet: {
    backgroundColor: panelColors.page,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    padding: 16,
    paddingBottom: 40,
    gap: 10,
  },
});
