import { FREE_DAILY, PRO_DAILY_COACH } from '@mesura/core/limits';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { benefits } from '@/features/subscription/benefits';
import type { PaywallReason } from '@/navigation/params';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** The value columns have a fixed width, so large text shrinks instead of breaking mid-word. */
const CELL_TEXT = {
  variant: 'secondary',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

interface ComparisonRowProps {
  benefit: string;
  isHighlighted: boolean;
  /** Without these, the benefit is absent from Free and present in Pro. */
  free?: string;
  pro?: string;
}

function ComparisonRow({ benefit, isHighlighted, free, pro }: ComparisonRowProps) {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const label = t('comparison.rowLabel', {
    benefit,
    free: free ?? t('comparison.excluded'),
    pro: pro ?? t('comparison.included'),
  });
  return (
    <View accessible role="listitem" aria-label={label} style={[styles.row, styles.divider]}>
      <Text variant="secondary" weight={isHighlighted ? 'bold' : 'medium'} style={styles.benefit}>
        {benefit}
      </Text>
      <View style={styles.freeCell}>
        {free ? (
          <Text {...CELL_TEXT} color="secondary">
            {free}
          </Text>
        ) : (
          <Icon icon={Minus} size={16} color="outline" />
        )}
      </View>
      <View style={styles.proCell}>
        {pro ? (
          <Text {...CELL_TEXT} weight="semibold" color="green">
            {pro}
          </Text>
        ) : (
          <Icon icon={Check} size={18} color="green" strokeWidth={2.5} />
        )}
      </View>
    </View>
  );
}

export function ComparisonTable({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation(['subscription', 'common']);
  const styles = useStyles();
  const formatLimit = (limit: number) => t('comparison.perDay', { limit });
  const rowOverrides: Partial<Record<PaywallReason, Partial<ComparisonRowProps>>> = {
    scans: { free: formatLimit(FREE_DAILY.scans), pro: t('unlimited') },
    coach: { free: formatLimit(FREE_DAILY.coach), pro: formatLimit(PRO_DAILY_COACH) },
    weeklyReview: { benefit: t('comparison.advancedCoach') },
  };
  const headerText = { variant: 'secondary', weight: 'semibold', color: 'secondary' } as const;

  return (
    <Card padding={6} style={styles.card}>
      <View>
        <View style={styles.proColumn} />
        <View aria-hidden style={styles.row}>
          <Text {...headerText} style={styles.benefit}>
            {t('comparison.heading')}
          </Text>
          <Text {...headerText} {...CELL_TEXT} style={styles.freeCell}>
            {t('free')}
          </Text>
          <Text {...headerText} {...CELL_TEXT} color="green" style={styles.proCell}>
            {t('common:pro')}
          </Text>
        </View>
        <View role="list" aria-label={t('comparison.heading')}>
          {benefits.map(({ id }) => (
            <ComparisonRow
              key={id}
              benefit={t(`benefits.${id}.title`)}
              isHighlighted={id === reason}
              {...rowOverrides[id]}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const PRO_COLUMN_WIDTH = { width: '25%', minWidth: 76 } as const;

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingLeft: 14 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 32, paddingVertical: space.xs },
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
