import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadStatus } from '@/components/LoadStatus';
import { useChatSummary, useProContext } from '@/features/coach/hooks';
import { useIsPro } from '@/features/subscription/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useSummaryText, type FieldTexts } from '../hooks/useSummaryText';

function FieldList({ title, fields }: { title: string; fields: FieldTexts }) {
  const { t } = useTranslation('coach');
  const fieldNames = Object.keys(fields) as (keyof FieldTexts)[];
  return (
    <ListGroup plain title={title}>
      {fieldNames
        .filter((name) => fields[name] !== undefined)
        .map((name) => (
          <ListRow
            key={name}
            title={t(`summary.${name}`)}
            subtitle={fields[name] || t('summary.none')}
          />
        ))}
    </ListGroup>
  );
}

function ProDetails() {
  const { t } = useTranslation('coach');
  const format = useFormat();
  const { formatDay, formatProFields } = useSummaryText();
  const query = useProContext();
  if (!query.data) return <LoadStatus query={query} />;
  return (
    <>
      <FieldList title={t('summary.proHeading')} fields={formatProFields(query.data)} />
      <ListGroup plain title={t('summary.recentDays')}>
        {[...query.data.recentDays].reverse().map((day) => (
          <ListRow key={day.date} title={format.relativeDay(day.date)} subtitle={formatDay(day)} />
        ))}
      </ListGroup>
    </>
  );
}

export function SummaryDetails() {
  const { t } = useTranslation('coach');
  const isPro = useIsPro();
  const { formatFields } = useSummaryText();
  const query = useChatSummary();
  if (!query.data) return <LoadStatus query={query} />;
  return (
    <>
      <FieldList title={t('summary.heading')} fields={formatFields(query.data)} />
      {isPro && <ProDetails />}
    </>
  );
}
