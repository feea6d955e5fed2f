import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useEntry } from '@/features/diary/hooks';
import type { PageProps } from '@/navigation/params';
import { EntryEditor } from './components/EntryEditor';

export function EditEntryPage({ route }: PageProps<'EditEntry'>) {
  const { id } = route.params;
  const { t } = useTranslation('today');
  const query = useEntry(id);

  if (!query.data) return <RecordPlaceholder title={t('entry.title')} query={query} />;
  return <EntryEditor key={query.data.entry.id} {...query.data} />;
}
