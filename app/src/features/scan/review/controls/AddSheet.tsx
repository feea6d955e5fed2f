import type { Portion } from '@mesura/core/diary/portion';
import { addItems } from '@mesura/core/review/edits';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useRuntime } from '@/runtime/context';
import type { ReviewEditor } from '../reviewEditor';
import { FoodSourceRows } from './FoodSourceRows';

interface AddSheetProps {
  editor: ReviewEditor;
  onAddPhoto?: () => void;
  onClose: () => void;
}

export function AddSheet({ editor, onAddPhoto, onClose }: AddSheetProps) {
  const { t } = useTranslation(['review', 'scan']);
  const { newId } = useRuntime();

  function addPortions(portions: Portion[]) {
    if (portions.length > 0) editor.applyEdit(addItems(portions, newId));
  }

  function openCamera() {
    onClose();
    onAddPhoto?.();
  }

  return (
    <Sheet title={t('add.title')} onClose={onClose}>
      <ListGroup plain>
        <FoodSourceRows onOpen={onClose} onPick={addPortions} />
        {onAddPhoto && (
          <ListRow
            leading={<IconTile icon={ImagePlus} />}
            title={t('add.photo')}
            subtitle={t('scan:photos.hint')}
            onPress={openCamera}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
