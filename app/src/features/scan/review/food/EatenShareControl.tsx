import { formatCount } from '@mesura/core/diary/amounts';
import { roundTo } from '@mesura/core/numbers';
import type { ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import { setItemLeftovers, setItemShare } from '@mesura/core/review/shares';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { LimitedFontScale, Text } from '@/components/Text';
import { space } from '@/styles/tokens';
import { LeftoversToggle } from '../controls/LeftoversToggle';

interface EatenShareControlProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
}

export function EatenShareControl({ item, onEdit }: EatenShareControlProps) {
  const { t } = useTranslation('review');
  const { id, share, keepsLeftovers = false } = item;
  const options = [
    { value: 0, label: t('share.none') },
    ...[0.25, 0.5, 0.75].map((value) => ({ value, label: formatCount(value) })),
    { value: 1, label: t('share.all') },
  ];

  return (
    <View>
      <Text weight="semibold">{t('share.itemTitle')}</Text>
      <View role="radiogroup" aria-label={t('share.itemTitle')} style={styles.options}>
        <LimitedFontScale>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              tone="neutral"
              large
              dense
              selected={value === roundTo(share, 2)}
              onPress={() => onEdit(setItemShare(id, value))}
              style={styles.option}
            />
          ))}
        </LimitedFontScale>
      </View>
      <LeftoversToggle
        value={keepsLeftovers}
        isAvailable={share < 1}
        onChange={(value) => onEdit(setItemLeftovers(id, value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6, marginTop: 6, marginBottom: space.xs },
  option: { flexGrow: 1, flexShrink: 1, minWidth: '16%' },
});
