import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { Button } from './Button';

interface EditorButtonsProps {
  isSaving?: boolean;
  /** What a screen reader says in place of "Delete". */
  deleteLabel?: string;
  onSave: () => unknown;
  /** Omitted for a record that is not saved yet. */
  onDelete?: () => unknown;
}

export function EditorButtons({ isSaving, deleteLabel, onSave, onDelete }: EditorButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, layout.stack]}>
      {onDelete && (
        <Button
          variant="danger"
          label={t('delete')}
          accessibilityLabel={deleteLabel}
          onPress={onDelete}
        />
      )}
      <Button label={t('save')} busy={isSaving} style={styles.save} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
