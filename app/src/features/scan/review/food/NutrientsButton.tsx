import type { ReviewItem } from '@mesura/core/review/review';
import { getEatenNutrients } from '@mesura/core/review/shares';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';

/** The nutrients eaten of `item`. Pressing it edits them and the name. */
export function NutrientsButton({ item, onPress }: { item: ReviewItem; onPress: () => void }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const nutrients = getEatenNutrients(item);
  return (
    <Touchable accessibilityHint={t('item.editTitle')} onPress={onPress} style={useStyles().button}>
      <Text variant="heading">
        {format.number(nutrients.kcal)}
        <Text variant="secondary" color="secondary">{` ${t('item.kcalEaten')}`}</Text>
      </Text>
      <View style={[layout.row, layout.shrink]}>
        <MacroLine nutrients={nutrients} hideUnit />
        <Icon icon={Pencil} size={16} color="secondary" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    ...layout.wrap,
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: size.touch,
    // Offsets the sheet's padding above its footer.
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
