import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import type { FastSession } from '@/db/schema/habits';
import { useEndFast } from '@/features/fasting/hooks';
import { useNavigator } from '@/navigation/useNavigator';
import { HeroActions } from './HeroActions';

export function ActiveActions({ fast }: { fast: FastSession }) {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const endFast = useEndFast({ hasToast: false });
  return (
    <HeroActions
      secondary={{
        label: t('editTimes'),
        onPress: () => navigation.navigate('EditFast', { fast }),
      }}
      primary={{ label: t('end'), icon: CircleStop, onPress: endFast }}
    />
  );
}
