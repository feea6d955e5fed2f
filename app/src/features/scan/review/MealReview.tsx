import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/styles/layout';
import { IncompleteBanner } from '../components/IncompleteBanner';
import type { ScanDraft } from '../drafts/draft';
import { useAddPhoto, useDraftActions } from '../drafts/hooks';
import { FixSheet } from './FixSheet';
import { MealEditor } from './MealEditor';
import { RemainingCard } from './RemainingCard';
import { useMealFix } from './useMealFix';
import { useMealReview } from './useMealReview';

/** The editor of a scanned meal, with the actions that need its draft. */
export function MealReview({ draft }: { draft: ScanDraft }) {
  const { t } = useTranslation(['review', 'scan']);
  const editor = useMealReview(draft);
  const fix = useMealFix(draft);
  const addPhoto = useAddPhoto(draft);
  const { discard, leave, retake } = useDraftActions(draft);

  return (
    <MealEditor
      editor={editor}
      photoUris={draft.photoUris}
      description={draft.kind === 'description' ? draft.text : undefined}
      headerAction={
        addPhoto.isAvailable && (
          <IconButton
            icon={ImagePlus}
            label={t('scan:photos.addTitle')}
            variant="glass"
            onPress={addPhoto.start}
          />
        )
      }
      banner={<IncompleteBanner draft={draft} />}
      secondaryAction={{ label: t('fix.title'), icon: Sparkles, onPress: fix.open }}
      onAddPhoto={addPhoto.isAvailable ? addPhoto.start : undefined}
      onClose={leave}
    >
      <RemainingCard date={editor.placement.date} mealTotals={editor.summary.totals} />
      <View style={[layout.wrap, layout.centre]}>
        <Button
          label={t(`scan:actions.restart.${draft.kind}`)}
          icon={RotateCcw}
          variant="text"
          onPress={retake}
        />
        <Button label={t('scan:actions.discard')} icon={Trash} variant="text" onPress={discard} />
      </View>
      <FixSheet fix={fix} />
    </MealEditor>
  );
}
