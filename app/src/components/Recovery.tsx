import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type RecoveryCause = 'crash' | 'launch' | 'outdatedApp';

interface RecoveryProps {
  cause: RecoveryCause;
  onRetry: () => void;
  onLeave?: () => void;
}

/** It never offers a reset: the diary is intact, and exists only on this phone. */
export function Recovery({ cause, onRetry, onLeave }: RecoveryProps) {
  const { t } = useTranslation();
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <Card role="alert">
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t(`recovery.${cause}Title`)}
          message={t(`recovery.${cause}Message`)}
          action={{ label: t('retry'), onPress: onRetry }}
        >
          {onLeave && <Button label={t('recovery.goBack')} variant="text" onPress={onLeave} />}
        </EmptyState>
      </Card>
    </Screen>
  );
}
