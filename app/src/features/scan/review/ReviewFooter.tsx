import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ScanDraft } from '../drafts/draft';
import { FixSheet } from './FixSheet';
import { ScaleQuestion } from './ScaleQuestion';
import { useMealFix } from './useMealFix';
import type { ReviewEditor } from './useMealReview';

export function ReviewFooter({ editor, draft }: { editor: ReviewEditor; draft: ScanDraft }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const fix = useMealFix(draft);
  const { placement, save, summary } = editor;

  return (
    <>
      {summary.scaleQuestionItem && (
        <ScaleQuestion item={summary.scaleQuestionItem} onEdit={editor.applyEdit} />
      )}
      <Button
        label={`${t(`saveTo.${placement.slot}`)} · ${format.kcal(summary.totals.kcal)}`}
        disabled={!summary.canSave}
        busy={save.busy}
        onPress={save.run}
      />
      <View style={[layout.centre, styles.fixRow]}>
        <Text variant="secondary" color="secondary">
          {t('fix.prompt')}
        </Text>
        <Button label={t('fix.title')} variant="text" size="small" onPress={fix.open} />
      </View>
      <FixSheet fix={fix} />
    </>
  );
}

const styles = StyleSheet.create({
  fixRow: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -space.sm },
});
