import { applySteppedGrams, getStepRule } from '@mesura/core/diary/amounts';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { Stepper } from '@/components/Stepper';
import { UnitChips } from '@/features/foods/components/UnitChips';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { AmountValue } from './AmountValue';
import type { ItemAmount } from './useItemAmount';

interface AmountControlProps {
  name: string;
  amount: ItemAmount;
  usualGrams?: number;
}

/** A food's amount as a count or a weight, changed by stepper or by typing. */
export function AmountControl({ name, amount, usualGrams }: AmountControlProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const styles = useStyles();
  const { draft, units } = amount;

  return (
    <>
      <Stepper
        label={name}
        value={draft.grams}
        {...getStepRule(draft)}
        buttonVariant="raised"
        onChange={(grams) => amount.selectGrams(applySteppedGrams(draft, grams).grams)}
        style={styles.stepper}
      >
        <AmountValue name={name} draft={draft} onChangeText={amount.typeText} />
      </Stepper>
      <FieldError message={amount.error} align="center" />
      <View style={layout.wrap}>
        <UnitChips
          foodName={name}
          units={units}
          value={draft.unit}
          onChange={amount.selectUnit}
          isStretched
        />
        {usualGrams !== undefined && (
          <Chip
            label={t('suggestion.amount', { amount: format.foodWeight(usualGrams) })}
            tone="green"
            icon={Repeat}
            onPress={() => amount.selectGrams(usualGrams)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    minHeight: 78,
    paddingHorizontal: space.md,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  grow: { flexGrow: 1 },
}));
