import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useOwnFood, useProduct } from '@/features/foods/hooks';
import type { PageProps } from '@/navigation/params';
import { OwnFoodEditor } from './components/OwnFoodEditor';

function StoredFoodEditor({ id }: { id: string }) {
  const { t } = useTranslation('search');
  const query = useOwnFood(id);
  if (!query.data) return <RecordPlaceholder title={t('ownFood.editTitle')} query={query} />;
  return <OwnFoodEditor food={query.data} barcode={query.data.barcode} />;
}

function ProductEditor({ barcode, name }: { barcode: string; name?: string }) {
  const { t } = useTranslation('search');
  const query = useProduct(barcode);
  if (!query.isSuccess) return <RecordPlaceholder title={t('ownFood.editTitle')} query={query} />;
  const product = query.data;
  const initialValues = product
    ? { name: product.name, grams: product.servingG, nutrients: product.per100g }
    : { name };
  return <OwnFoodEditor initialValues={initialValues} barcode={barcode} />;
}

export function OwnFoodPage({ route }: PageProps<'OwnFood'>) {
  const { id, name, barcode } = route.params;
  if (id) return <StoredFoodEditor id={id} />;
  if (barcode) return <ProductEditor barcode={barcode} name={name} />;
  return <OwnFoodEditor initialValues={{ name }} />;
}
