import { useTranslation } from 'react-i18next';
import { ScanningView } from '@/features/camera/components/ScanningView';
import { DescriptionQuote } from '../components/DescriptionQuote';
import type { ScanDraft } from '../drafts/draft';
import { useDraftActions } from '../drafts/hooks';

export function ScanProgress({ draft }: { draft: ScanDraft }) {
  const { t } = useTranslation('scan');
  const { retake } = useDraftActions(draft);
  return (
    <ScanningView
      photoUri={draft.photoUris.at(-1)}
      title={t(`progress.title.${draft.kind}`)}
      message={t('progress.message')}
      onCancel={retake}
    >
      {draft.kind === 'description' && <DescriptionQuote text={draft.text} />}
    </ScanningView>
  );
}
