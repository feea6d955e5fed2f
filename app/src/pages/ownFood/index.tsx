import { getLabelNutrients } from '@mesura/core/diary/typedNutrients';
import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useOwnFood, useProduct } from '@/features/foods/hooks';
import type { FoodFormValues } from '@/features/foods/useFoodForm';
import type { PageProps } from '@/navigation/params';
import { returnResult } from '@/navigation/routeResults';
import { OwnFoodEditor } from './components/OwnFoodEditor';

function StoredFoodEditor({ id }: { id: string }) {
  const { t } = useTranslation('search');
  const query = useOwnFood(id);
  if (!query.data) return <RecordPlaceholder title={t('ownFood.editTitle')} query={query} />;
  return <OwnFoodEditor food={query.data} barcode={query.data.barcode} />;
}

function ProductEditor({ barcode }: { barcode: string }) {
  const { t } = useTranslation('search');
  const query = useProduct(barcode);
  if (!query.isSuccess) return <RecordPlaceholder title={t('ownFood.editTitle')} query={query} />;
  const product = query.data;
  const initialValues: FoodFormValues = product
    ? { name: product.name, grams: product.servingG, basis: 'per100g', nutrients: product.per100g }
    : {};
  return <OwnFoodEditor initialValues={initialValues} barcode={barcode} />;
}

export function OwnFoodPage({ route: { params } }: PageProps<'OwnFood'>) {
  return 'id' in params ? (
    <StoredFoodEditor id={params.id} />
  ) : (
    <ProductEditor barcode={params.barcode} />
  );
}

/** Saves a new Food and returns one serving of it to the calling page. */
export function CreateFoodPage({ route }: PageProps<'CreateFood'>) {
  const { name, label } = route.params;
  const initialValues = label
    ? { name: label.name || name, grams: label.servingG, ...getLabelNutrients(label) }
    : { name };
  return (
    <OwnFoodEditor
      initialValues={initialValues}
      onSaved={(serving) => returnResult(route, serving)}
    />
  );
}
