import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useStoredCheckIns } from '@/features/checkIn/hooks';
import { useIsPro } from '@/features/subscription/hooks';
import { useNavigator } from '@/navigation/useNavigator';

/** Keeps the history reachable after Pro ends. */
export function PastCheckInsLink() {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigator();
  const isPro = useIsPro();
  const { data: checkIns = [] } = useStoredCheckIns(1);
  if (isPro || checkIns.length === 0) return null;
  return (
    <Button
      label={t('history.title')}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('CheckInHistory')}
    />
  );
}
