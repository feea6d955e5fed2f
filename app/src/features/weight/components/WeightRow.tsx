import { computeDisplayedChangeKg, weightIn } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { WeightEntry } from '@/db/schema/habits';
import { useProfile } from '@/features/profile/useProfile';
import { useFormat } from '@/hooks/useFormat';
import type { DayStyle } from '@/locales/format/formatDay';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { getChangeTone } from '../changeTone';

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry?: WeightEntry;
  dayStyle?: DayStyle;
}

/** A weigh-in and its change since `previousEntry`. Pressing it opens the editor. */
export function WeightRow({ entry, previousEntry, dayStyle }: WeightRowProps) {
  const { t } = useTranslation('progress');
  const navigation = useNavigator();
  const format = useFormat();
  const { goal, units } = useProfile();
  const changeKg = previousEntry
    ? computeDisplayedChangeKg(units, previousEntry.kg, entry.kg)
    : null;
  return (
    <ListRow
      title={format.relativeDay(entry.date, dayStyle)}
      subtitle={t(`entries.sources.${entry.source}`)}
      onPress={() => navigation.navigate('AddWeight', { entry })}
      trailing={
        <View style={[layout.wrap, layout.shrink, { justifyContent: 'flex-end' }]}>
          {changeKg !== null && (
            <Tag
              label={format.signed(weightIn(units, changeKg), 1)}
              tone={getChangeTone(changeKg, goal)}
            />
          )}
          <Text weight="semibold" tabular>
            {format.weightValue(entry.kg)}
            <Text variant="secondary" color="secondary">{` ${format.weightUnit}`}</Text>
          </Text>
        </View>
      }
    />
  );
}
