import { MINUTE_MS } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Spinner } from '@/components/Spinner';
import { Tag } from '@/components/Tag';
import { useRemindersState } from '@/features/reminders/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useNow, useRuntime } from '@/runtime/context';
import { GenerationFailure } from './GenerationFailure';

export function UpcomingNotifications() {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { isGenerating, failure } = useScreenStore(useRuntime().aiNotifications.store);
  const { permission, planned } = useRemindersState();
  const upcoming = planned.filter(({ kind, at }) => kind === 'ai' && at > now);
  const isEmpty = upcoming.length === 0;

  if (permission !== 'granted') return null;
  if (isEmpty && failure && !isGenerating) return <GenerationFailure failure={failure} />;
  return (
    <ListGroup title={t('ai.upcomingTitle')}>
      {upcoming.map(({ id, at, title, body }) => (
        <ListRow
          key={id}
          leading={<Logo size={32} />}
          title={title}
          subtitle={body}
          badge={<Tag tone="neutral" label={format.dayAndTime(at)} />}
        />
      ))}
      {isEmpty && isGenerating && (
        <ListRow leading={<Spinner size={20} />} title={t('ai.generating')} />
      )}
      {isEmpty && !isGenerating && <ListRow title={t('ai.empty')} />}
    </ListGroup>
  );
}
