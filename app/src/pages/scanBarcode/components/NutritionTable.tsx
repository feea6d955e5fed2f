import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { macros } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { Text, type TextProps } from '@/components/Text';
import { formatAmount } from '@/features/foods/formatAmount';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones, makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const REFERENCE_TEXT = { variant: 'secondary', color: 'secondary' } as const;
/** The last column holds the values that will be logged. */
const PORTION_TEXT = { weight: 'semibold' } as const;

interface NutritionRowProps {
  label: string;
  color?: TextProps['color'];
  cells: { heading: string; value: string }[];
}

function NutritionRow({ label, color, cells }: NutritionRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const spokenCells = cells.map(({ heading, value }) => `${heading}: ${value}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spokenCells].join('. ')}
      style={layout.wrap}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        style={isLargeText ? layout.fullRow : styles.label}
      >
        {label}
      </Text>
      {cells.map(({ heading, value }, index) => (
        <Text
          key={heading}
          {...(index === cells.length - 1 ? PORTION_TEXT : REFERENCE_TEXT)}
          align="right"
          tabular
          style={styles.cell}
        >
          {value}
        </Text>
      ))}
    </View>
  );
}

/** The nutrients per 100 g, if the weight is known, and those in `portion`. */
export function NutritionTable({ portion, isLiquid }: { portion: Portion; isLiquid?: boolean }) {
  const { t } = useTranslation(['barcode', 'common']);
  const styles = useStyles();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const unit = isLiquid ? 'ml' : 'g';
  const columns = portion.unweighed
    ? [{ heading: formatAmount(portion, format), nutrients: nutrientsIn(portion) }]
    : [
        { heading: t('product.per100', { unit }), nutrients: portion.per100g },
        {
          heading: t('product.inAmount', { amount: format.number(portion.grams, 1), unit }),
          nutrients: nutrientsIn(portion),
        },
      ];
  const formatMacro = (grams: number | null) => (grams === null ? '–' : format.grams(grams));

  return (
    <View style={styles.table}>
      <View aria-hidden style={layout.row}>
        {!isLargeText && <View style={styles.label} />}
        {columns.map(({ heading }) => (
          <Text key={heading} variant="caption" color="secondary" align="right" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </View>
      <Divider />
      <NutritionRow
        label={t('common:calories')}
        cells={columns.map(({ heading, nutrients }) => ({
          heading,
          value: format.kcal(nutrients.kcal),
        }))}
      />
      {macros.map((macro) => (
        <NutritionRow
          key={macro}
          label={t(`common:macros.${macro}`)}
          color={macroTones[macro]}
          cells={columns.map(({ heading, nutrients }) => ({
            heading,
            value: formatMacro(nutrients[macro]),
          }))}
        />
      ))}
      {isLiquid && (
        <Text variant="caption" color="secondary">
          {t('product.liquidNote')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  label: { flex: 4 },
  cell: { flex: 3 },
}));
