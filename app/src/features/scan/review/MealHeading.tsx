import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePlacementText } from '@/features/diary/usePlacementText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import { VISIBLE_ROW_COUNT } from './list/FoodRow';
import type { ReviewEditor } from './reviewEditor';

/** A longer name takes the smaller style, so that it stays on one line. */
const MAX_TITLE_LENGTH = 27;

interface MealHeadingProps {
  editor: ReviewEditor;
  onOpenDetails: () => void;
  onSelectFood: (id: string) => void;
}

export function MealHeading({
  editor: { summary, placement },
  onOpenDetails,
  onSelectFood,
}: MealHeadingProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const formatPlacement = usePlacementText();
  const isCompact = useIsNarrowWindow() || summary.name.length > MAX_TITLE_LENGTH;
  const offscreenFlaggedItems = summary.foodItems
    .slice(VISIBLE_ROW_COUNT)
    .filter((item) => item.isFlagged);
  const [flaggedItem] = offscreenFlaggedItems;
  useAnnouncement(summary.name);

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
          {summary.name || t('emptyMeal')}
        </Text>
        <View style={layout.wrap}>
          <Touchable
            accessibilityHint={t('details.hint')}
            onPress={onOpenDetails}
            style={styles.inlineButton}
          >
            <Text variant="secondary" color="secondary" style={layout.shrink}>
              {`${formatPlacement(placement)} ${format.clockTime(placement.time)}`}
            </Text>
            <Icon icon={ChevronDown} size={14} color="secondary" />
          </Touchable>
          {flaggedItem && (
            <Touchable onPress={() => onSelectFood(flaggedItem.id)} style={styles.inlineButton}>
              <Tag
                tone="warning"
                icon={TriangleAlert}
                label={t('flaggedCount', { total: offscreenFlaggedItems.length })}
              />
            </Touchable>
          )}
        </View>
      </View>
      <IconButton icon={Pencil} label={t('details.title')} onPress={onOpenDetails} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size touch target from making the line taller.
  inlineButton: {
    ...layout.row,
    ...layout.shrink,
    gap: 3,
    minHeight: size.touch,
    paddingVertical: 12,
    marginVertical: -12,
  },
});
