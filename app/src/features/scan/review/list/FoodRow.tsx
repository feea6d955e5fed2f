import type { ReviewItem } from '@mesura/core/review/review';
import { getEatenNutrients } from '@mesura/core/review/shares';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { NumberBadge } from '../photo/NumberBadge';
import { useItemText } from '../useItemText';

export const FOOD_ROW_HEIGHT = 57;
/** The number of foods that show without scrolling. */
export const VISIBLE_ROW_COUNT = 4;

interface FoodRowProps {
  item: ReviewItem;
  pinNumber?: number;
  onPress?: () => void;
}

export function FoodRow({ item, pinNumber, onPress }: FoodRowProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const amountText = useItemText(item.catalogueId).formatAmount(item);
  const { kcal } = getEatenNutrients(item);
  const [alternative] = item.alternatives;
  const flagText =
    item.isFlagged &&
    (alternative
      ? t('item.alternative', { name: alternative.name.toLowerCase() })
      : t('item.check'));
  const kcalText = <KcalText kcal={kcal} variant="body" />;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[item.name, amountText, format.kcal(kcal), flagText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View aria-hidden>
        <FoodPicture food={item} />
        {pinNumber !== undefined && (
          <View style={styles.number}>
            <NumberBadge number={pinNumber} size={18} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={isLargeText || isNarrowWindow ? undefined : 1}>
          {item.name}
        </Text>
        <View style={layout.wrap}>
          <Text variant="caption" color="secondary" style={layout.shrink}>
            {amountText}
          </Text>
          {!!flagText && <Tag tone="warning" label={flagText} />}
        </View>
        {isLargeText && kcalText}
      </View>
      {!isLargeText && kcalText}
      {onPress && <Icon icon={ChevronRight} size={16} color="secondary" />}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    ...layout.row,
    gap: 6,
    minHeight: FOOD_ROW_HEIGHT,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  number: { position: 'absolute', top: -5, left: -5 },
  text: { ...layout.fill, marginLeft: 6 },
}));
