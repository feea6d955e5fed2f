import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/components/food/RecordPlaceholder';
import { useLoaded } from '@/hooks/useLoaded';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { OwnFoodEditor } from './components/OwnFoodEditor';

function StoredFoodEditor({ id }: { id: string }) {
  const { t } = useTranslation('search');
  const { foods } = useRuntime();
  const query = useLoaded(useCallback(() => foods.byId(id), [foods, id]));
  if (!query.data) return <RecordPlaceholder title={t('ownFood.editTitle')} query={query} />;
  return <OwnFoodEditor food={query.data} />;
}

export function OwnFoodPage({ route }: PageProps<'OwnFood'>) {
  const { id, name } = route.params;
  return id ? <StoredFoodEditor id={id} /> : <OwnFoodEditor initialName={name} />;
}
