import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useImport } from '@/features/backup/useImport';

export function ImportLink() {
  const { t } = useTranslation('backup');
  const { startImport, isImporting, errorMessage } = useImport();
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
    </>
  );
}
