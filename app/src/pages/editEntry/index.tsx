import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useLoaded } from '@/hooks/useLoaded';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { EntryEditor } from './components/EntryEditor';

export function EditEntryPage({ route }: PageProps<'EditEntry'>) {
  const { id } = route.params;
  const { t } = useTranslation('today');
  const { diary, foods } = useRuntime();
  const loadEntry = useCallback(async () => {
    const entry = await diary.entry(id);
    const ownFood = entry?.foodId ? await foods.byId(entry.foodId) : null;
    return entry && { entry, ownFood };
  }, [diary, foods, id]);
  const query = useLoaded(loadEntry, ['diaryChanged']);

  if (!query.data) return <RecordPlaceholder title={t('entry.title')} query={query} />;
  return <EntryEditor key={query.data.entry.id} {...query.data} />;
}
