import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import Barcode from 'lucide-react-native/icons/barcode';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field, type FieldProps } from '@/components/Field';
import { NumberField } from '@/components/NumberField';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { space } from '@/styles/tokens';
import type { FoodForm } from '../useFoodForm';
import { NutrientFields } from './NutrientFields';

export function FoodNameField(props: Omit<FieldProps, 'label'>) {
  const { t } = useTranslation('addFood');
  return (
    <Field label={t('form.name')} maxLength={NAME_MAX_LENGTH} returnKeyType="done" {...props} />
  );
}

/** The two cards that describe a food: name and weight, then nutrients. */
export function FoodFormFields({ form, barcode }: { form: FoodForm; barcode?: string | null }) {
  const { t } = useTranslation('addFood');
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
        />
      </Card>
      <Card gap={space.md}>
        <Segmented
          label={t('form.basis')}
          value={form.basis}
          onChange={form.setBasis}
          options={[
            { value: 'per100g', label: t('form.per100g') },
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
