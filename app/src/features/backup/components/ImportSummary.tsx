import type { ExportFile } from '@mesura/core/backup/exportFile';
import { dayOf } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import type { ImportChoices } from '../importPlan';
import { MAX_LISTED_ROWS } from '../importPreview';
import type { PreviewStep } from '../useImport';

interface ImportSummaryProps {
  step: PreviewStep;
  onChangeChoices: (changes: ImportChoices) => unknown;
}

/** Each choice, with the cause of the records that it imports after all. */
const CHOICES = [
  { choice: 'overwriteConflicts', cause: 'conflict' },
  { choice: 'restoreDeleted', cause: 'deletedHere' },
] as const;

const formatRows = (rows: number[]) =>
  rows.slice(0, MAX_LISTED_ROWS).join(', ') + (rows.length > MAX_LISTED_ROWS ? '…' : '');

function ExportFileNotices({ file }: { file: ExportFile }) {
  const { t } = useTranslation('backup');
  const { clock, profile, reminders } = useRuntime();
  const date = useFormat().day(dayOf(file.exportedAt, clock.timeZone()), 'long');
  const areRemindersBlocked =
    file.reminders.some(({ enabled }) => enabled) &&
    reminders.store.getState().permission !== 'granted';
  const notices = [
    areRemindersBlocked && t('import.remindersOff'),
    !profile.current()?.healthSync && t('import.healthSyncOff'),
  ].filter(Boolean);
  return (
    <>
      <Text color="secondary">
        {t('import.exportedOn', { date })} {profile.current() && t('import.mergeNotice')}
      </Text>
      {notices.length > 0 && <Banner tone="neutral" message={notices.join(' ')} />}
    </>
  );
}

export function ImportSummary({
  step: { source, preview, choices },
  onChangeChoices,
}: ImportSummaryProps) {
  const { t } = useTranslation('backup');
  const format = useFormat();
  const offeredChoices = CHOICES.filter(
    ({ choice, cause }) =>
      choices[choice] || preview.skipped.some((group) => group.cause === cause),
  );
  return (
    <>
      {'file' in source && <ExportFileNotices file={source.file} />}
      {(['added', 'changed'] as const).map(
        (outcome) =>
          preview[outcome].length > 0 && (
            <ListGroup key={outcome} plain title={t(`import.outcomes.${outcome}`)}>
              {preview[outcome].map(({ kind, count }) => (
                <ListRow
                  key={kind}
                  title={t(`import.kinds.${kind}`)}
                  value={format.number(count)}
                />
              ))}
            </ListGroup>
          ),
      )}
      {preview.skipped.length > 0 && (
        <ListGroup plain title={t('import.outcomes.skipped')}>
          {preview.skipped.map(({ cause, count, rows }) => (
            <ListRow
              key={cause}
              title={t(`import.causes.${cause}`)}
              subtitle={
                rows.length > 0
                  ? t('import.rows', { count: rows.length, rows: formatRows(rows) })
                  : undefined
              }
              value={format.number(count)}
            />
          ))}
        </ListGroup>
      )}
      {offeredChoices.map(({ choice }) => (
        <ListRow
          key={choice}
          title={t(`import.choices.${choice}`)}
          toggle={{
            value: choices[choice] ?? false,
            onChange: (value) => onChangeChoices({ [choice]: value }),
          }}
        />
      ))}
    </>
  );
}
