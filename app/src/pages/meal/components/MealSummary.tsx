import type { DiaryRow } from '@mesura/core/diary/rows';
import { macros } from '@mesura/core/nutrition';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { RenameSheet } from './RenameSheet';

export function MealSummary({ meal }: { meal: DiaryRow }) {
  const { t } = useTranslation(['today', 'common', 'addFood']);
  const format = useFormat();
  const { tones } = useTheme();
  const [isRenaming, setRenaming] = useState(false);

  return (
    <Card gap={space.md}>
      <View style={[layout.row, styles.titleRow]}>
        <FoodPicture food={meal} size={48} />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {meal.name}
          </Text>
          <Text variant="secondary" color="secondary">
            {t('addFood:itemCount', { count: meal.entries.length })}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label={t('meal.rename')}
          variant="plain"
          onPress={() => setRenaming(true)}
        />
      </View>
      <KcalText kcal={meal.total.kcal} variant="hero" />
      <View style={styles.macroRow}>
        {macros.map((macro) => (
          <View
            key={macro}
            accessible
            style={[styles.macroTile, { backgroundColor: tones[macroTones[macro]].tint }]}
          >
            <Text variant="caption" weight="medium" color={macroTones[macro]}>
              {t(`common:macros.${macro}`)}
            </Text>
            <Text variant="heading">{format.grams(meal.total[macro], 0)}</Text>
          </View>
        ))}
      </View>
      {isRenaming && <RenameSheet meal={meal} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { gap: space.md, marginRight: -space.md },
  macroRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  macroTile: { flexGrow: 1, padding: 10, borderRadius: radius.inset },
});
