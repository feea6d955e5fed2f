import { FLUID_OUNCE, GRAM, isVolumeUnit, MILLILITRE, OUNCE } from '@mesura/core/diary/amountUnits';
import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import { getUnitName } from '@mesura/core/diary/unitNames';
import Barcode from 'lucide-react-native/icons/barcode';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field, type FieldProps } from '@/components/Field';
import { NumberField } from '@/components/NumberField';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { space } from '@/styles/tokens';
import type { FoodForm } from '../useFoodForm';
import { NutrientFields } from './NutrientFields';
import { UnitChips } from './UnitChips';

const FORM_UNITS = [GRAM, OUNCE, MILLILITRE, FLUID_OUNCE];

export function FoodNameField(props: Omit<FieldProps, 'label'>) {
  const { t } = useTranslation('addFood');
  return (
    <Field label={t('form.name')} maxLength={NAME_MAX_LENGTH} returnKeyType="done" {...props} />
  );
}

/** The two cards that describe a food: name and weight, then nutrients. */
export function FoodFormFields({ form, barcode }: { form: FoodForm; barcode?: string | null }) {
  const { t } = useTranslation('addFood');
  const language = useLanguage();
  const foodName = form.nameField.value;
  const areGramsOptional = !form.isEntry || form.basis === 'portion';
  return (
    <>
      <Card gap={space.md}>
        <FoodNameField placeholder={t('form.namePlaceholder')} {...form.nameField} />
        {!!barcode && (
          <Field
            label={t('form.barcode')}
            icon={Barcode}
            value={barcode}
            hint={t('form.barcodeHint')}
            readOnly
          />
        )}
        <NumberField
          label={t(form.isEntry ? 'amount.label' : 'form.serving')}
          placeholder={areGramsOptional ? t('form.optional') : undefined}
          {...form.gramsField}
          unit={getUnitName(form.unit, foodName, language)}
        />
        <UnitChips
          foodName={foodName}
          units={FORM_UNITS}
          value={form.unit}
          onChange={form.changeUnit}
          isStretched
        />
      </Card>
      <Card gap={space.md}>
        <Segmented
          label={t('form.basis')}
          value={form.basis}
          onChange={form.changeBasis}
          options={[
            {
              value: 'per100g',
              label: t(isVolumeUnit(form.unit) ? 'form.per100ml' : 'form.per100g'),
            },
            { value: 'portion', label: t(form.isEntry ? 'form.portion' : 'form.perServing') },
          ]}
        />
        <NutrientFields inputs={form.nutrients} grams={form.basisGrams} />
        <Text variant="caption" color="secondary">
          {t('form.macrosHint')}
        </Text>
      </Card>
    </>
  );
}
