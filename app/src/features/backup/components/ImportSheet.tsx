import { dateOrders, weightUnits } from '@mesura/core/history/history';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { ImportFlow } from '../useImport';
import { ImportSummary } from './ImportSummary';

const ANSWER_OPTIONS = {
  weightUnit: weightUnits.map((key) => ({ key, answer: { weightUnit: key } })),
  dateOrder: dateOrders.map((key) => ({ key, answer: { dateOrder: key } })),
};

export function ImportSheet({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation(['backup', 'common']);
  const { step, cancelImport } = flow;
  if (!step) return null;

  if (step.status === 'question') {
    const { kind, example } = step.question;
    return (
      <Sheet key={kind} title={t(`import.questions.${kind}.title`)} onClose={cancelImport}>
        <Text color="secondary">{t(`import.questions.${kind}.message`, { example })}</Text>
        <ListGroup plain>
          {ANSWER_OPTIONS[kind].map(({ key, answer }) => (
            <ListRow
              key={key}
              title={t(`import.answers.${key}`)}
              onPress={() => flow.answerQuestion(answer)}
            />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  const { source, preview } = step;
  const hasWrites = 'file' in source || preview.added.length + preview.changed.length > 0;
  const footer = hasWrites ? (
    <Button label={t('import.confirm')} busy={flow.isImporting} onPress={flow.confirmImport} />
  ) : (
    <Button label={t('common:done')} variant="secondary" onPress={cancelImport} />
  );
  return (
    <Sheet
      title={t(hasWrites ? 'import.confirmTitle' : 'import.nothingNew')}
      footer={footer}
      onClose={cancelImport}
    >
      <ImportSummary step={step} onChangeChoices={flow.changeChoices} />
    </Sheet>
  );
}
