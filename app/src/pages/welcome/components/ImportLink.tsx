import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ImportSheet } from '@/features/backup/components/ImportSheet';
import { useImport } from '@/features/backup/useImport';

export function ImportLink() {
  const { t } = useTranslation('backup');
  const flow = useImport();
  const { startImport, isImporting, errorMessage } = flow;
  return (
    <>
      {errorMessage !== null && (
        <Banner tone="danger" title={t('import.refused')} message={errorMessage} />
      )}
      <Button
        variant="text"
        size="small"
        label={t('import.welcomeAction')}
        busy={isImporting}
        onPress={startImport}
      />
      <ImportSheet flow={flow} />
    </>
  );
}
