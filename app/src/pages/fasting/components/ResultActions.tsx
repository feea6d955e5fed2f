import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import type { FastSession } from '@/db/schema/habits';
import { useBackdatedFastStart } from '@/features/fasting/hooks';
import { useStartScan } from '@/features/scan/useStartScan';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { HeroActions } from './HeroActions';
import { HeroLink } from './HeroLink';

export function ResultActions({ fast }: { fast: FastSession }) {
  const { t } = useTranslation('fasting');
  const { calendar, diary, fasting } = useRuntime();
  const navigation = useNavigator();
  const startScan = useStartScan();
  const { data: mealSinceEndAt } = useBackdatedFastStart();
  const { run: resumeFast } = useAction(() => fasting.restore({ ...fast, endAt: null }));

  return (
    <>
      <HeroActions
        secondary={{
          label: t('editTimes'),
          onPress: () => navigation.navigate('EditFast', { fast }),
        }}
        primary={{
          label: t(mealSinceEndAt ? 'logMeal' : 'logFirstMeal'),
          icon: Camera,
          onPress: () => startScan({ date: calendar.today(), slot: diary.slotNow() }),
        }}
      />
      <HeroLink label={t('resume')} onPress={resumeFast} />
    </>
  );
}
