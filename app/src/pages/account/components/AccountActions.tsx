import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { DeleteAccountRow } from '@/features/account/components/DeleteAccountRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions() {
  const { t } = useTranslation('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('signOut.label')}
          chevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
        <DeleteAccountRow />
      </ListGroup>
      <SignOutSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
