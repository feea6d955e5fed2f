import Import from 'lucide-react-native/icons/import';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { ImportSheet } from '@/features/backup/components/ImportSheet';
import { useImport } from '@/features/backup/useImport';

export function ImportGroup() {
  const { t } = useTranslation('backup');
  const flow = useImport();
  const { startImport, isImporting, errorMessage } = flow;
  return (
    <>
      {errorMessage !== null && (
        <Banner tone="danger" title={t('import.refused')} message={errorMessage} />
      )}
      <ListGroup title={t('import.title')}>
        <ListRow
          leading={<IconTile icon={Import} />}
          title={t('import.action')}
          subtitle={t('import.subtitle')}
          trailing={isImporting && <Spinner size={18} />}
          onPress={startImport}
        />
      </ListGroup>
      <ImportSheet flow={flow} />
    </>
  );
}
