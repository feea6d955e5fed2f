import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { MealDetailsSheet } from './MealDetailsSheet';
import type { ReviewEditor } from './useMealReview';

interface MealHeadingProps {
  editor: ReviewEditor;
  onShowItem: (id: string) => void;
}

export function MealHeading({ editor, onShowItem }: MealHeadingProps) {
  const { t } = useTranslation(['review', 'addFood']);
  const format = useFormat();
  const today = useToday();
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { summary, placement } = editor;
  const flaggedItems = summary.foodItems.filter((item) => item.isFlagged);
  const [firstFlaggedItem] = flaggedItems;
  const details = [
    t('addFood:itemCount', { count: summary.foodItems.length }),
    format.grams(summary.servedG, 0),
    summary.share < 1 && t('share.eaten', { percent: format.percent(summary.share) }),
    placement.date !== today && format.relativeDay(placement.date),
  ];
  useAnnouncement(summary.name);

  return (
    <View style={layout.row}>
      <View style={styles.titleBlock}>
        <Text role="heading" variant={isNarrowWindow ? 'heading' : 'title'}>
          {summary.name || t('emptyMeal')}
        </Text>
        <View style={layout.wrap}>
          <Text variant="secondary" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {firstFlaggedItem && (
            <Touchable onPress={() => onShowItem(firstFlaggedItem.id)} style={styles.flagButton}>
              <Tag
                tone="warning"
                icon={TriangleAlert}
                label={t('flaggedCount', { total: flaggedItems.length })}
              />
            </Touchable>
          )}
        </View>
      </View>
      <IconButton icon={Pencil} label={t('details.title')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && <MealDetailsSheet editor={editor} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBlock: { ...layout.fill, gap: 2, paddingBottom: 2 },
  // The negative margin keeps a full-size touch target from making the line taller.
  flagButton: { minHeight: size.touch, justifyContent: 'center', marginVertical: -space.md },
});
