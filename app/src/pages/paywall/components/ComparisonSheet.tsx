import { FREE_DAILY, FREE_DAILY_LABELS, PRO_DAILY_COACH } from '@mesura/core/limits';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { benefits } from '@/features/subscription/benefits';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** The value columns have a fixed width, so large text shrinks instead of breaking mid-word. */
const CELL_TEXT = {
  variant: 'secondary',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

/** A limit in words, or whether the plan includes the benefit. */
type CellValue = string | boolean;

function ComparisonCell({ value, color }: { value: CellValue; color: 'secondary' | 'green' }) {
  if (value === false) return <Icon icon={Minus} size={16} color="outline" />;
  if (value === true) return <Icon icon={Check} size={18} color={color} strokeWidth={2.5} />;
  return (
    <Text {...CELL_TEXT} weight="medium" color={color}>
      {value}
    </Text>
  );
}

interface ComparisonRowProps {
  benefit: string;
  free?: CellValue;
  pro?: CellValue;
}

function ComparisonRow({ benefit, free = false, pro = true }: ComparisonRowProps) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const describeValue = (value: CellValue) =>
    typeof value === 'string' ? value : t(value ? 'comparison.included' : 'comparison.excluded');
  const label = t('comparison.rowLabel', {
    benefit,
    free: describeValue(free),
    pro: describeValue(pro),
  });
  return (
    <View accessible role="listitem" aria-label={label} style={[styles.row, styles.divider]}>
      <Text variant="secondary" weight="medium" style={styles.benefit}>
        {benefit}
      </Text>
      <View style={styles.freeCell}>
        <ComparisonCell value={free} color="secondary" />
      </View>
      <View style={styles.proCell}>
        <ComparisonCell value={pro} color="green" />
      </View>
    </View>
  );
}

export function ComparisonSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['paywall', 'subscription', 'common']);
  const styles = useStyles();
  const formatLimit = (limit: number) => t('comparison.perDay', { limit });
  const limitsByBenefit: Record<string, Partial<ComparisonRowProps>> = {
    scans: { free: formatLimit(FREE_DAILY.scans), pro: t('subscription:unlimited') },
    coach: { free: formatLimit(FREE_DAILY.coach), pro: formatLimit(PRO_DAILY_COACH) },
  };
  const headerText = { variant: 'secondary', weight: 'semibold', color: 'secondary' } as const;

  return (
    <Sheet visible={visible} onClose={onClose} title={t('comparison.title')}>
      <View>
        <View style={styles.proColumn} />
        <View aria-hidden style={styles.row}>
          <Text {...headerText} style={styles.benefit}>
            {t('comparison.heading')}
          </Text>
          <Text {...headerText} {...CELL_TEXT} style={styles.freeCell}>
            {t('subscription:free')}
          </Text>
          <Text {...headerText} {...CELL_TEXT} color="green" style={styles.proCell}>
            {t('common:pro')}
          </Text>
        </View>
        <View role="list" aria-label={t('comparison.heading')}>
          <ComparisonRow benefit={t('comparison.basics')} free />
          <ComparisonRow
            benefit={t('comparison.labels')}
            free={formatLimit(FREE_DAILY_LABELS)}
            pro={t('subscription:unlimited')}
          />
          {benefits.map(({ id }) => (
            <ComparisonRow
              key={id}
              benefit={t(`subscription:benefits.${id}.title`)}
              {...limitsByBenefit[id]}
            />
          ))}
        </View>
      </View>
      <Text variant="caption" color="secondary" align="center">
        {t('subscription:details.dataIsKept')}
      </Text>
    </Sheet>
  );
}

const PRO_COLUMN_WIDTH = { width: '25%', minWidth: 76 } as const;

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 42, paddingVertical: space.xs },
  divider: { borderTopWidth: 1, borderColor: colors.track },
  benefit: { flex: 1 },
  freeCell: { width: '20%', minWidth: 56, alignItems: 'center' },
  proCell: { ...PRO_COLUMN_WIDTH, alignItems: 'center' },
  proColumn: {
    ...PRO_COLUMN_WIDTH,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderRadius: radius.inset,
    backgroundColor: colors.greenTint,
  },
}));
