import { NOTE_MAX_LENGTH } from '@mesura/core/recognition/limits';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

export function NoteButton({ note, onChange }: { note: string; onChange: (note: string) => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const trimmedNote = note.trim();
  useLeaveGuard(trimmedNote !== '');

  return (
    <>
      <Touchable onPress={() => setSheetOpen(true)} style={[layout.row, styles.button]}>
        <Icon icon={PencilLine} size={18} color="white" />
        <Text weight="semibold" color="white" numberOfLines={1} style={layout.shrink}>
          {trimmedNote || t('note.add')}
        </Text>
      </Touchable>
      <Sheet
        visible={isSheetOpen}
        title={t('note.add')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <Field
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          hint={t('note.hint')}
          value={note}
          onChangeText={onChange}
          maxLength={NOTE_MAX_LENGTH}
          multiline
          autoFocus
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    maxWidth: '90%',
    minHeight: size.touch,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
  },
}));
