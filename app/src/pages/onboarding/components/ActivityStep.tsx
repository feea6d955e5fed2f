import { activityLevels } from '@mesura/core/targets';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '@/components/OptionCard';
import type { StepProps } from '../hooks/useOnboarding';
import { OptionGroup } from './OptionGroup';

const ACTIVITY_ICONS = {
  1: { icon: Armchair, tone: 'protein' },
  2: { icon: Footprints, tone: 'green' },
  3: { icon: Bike, tone: 'carbs' },
  4: { icon: Dumbbell, tone: 'fat' },
  5: { icon: Mountain, tone: 'danger' },
} as const;

export function ActivityStep({ onboarding: { answers, updateAnswers } }: StepProps) {
  const { t } = useTranslation('onboarding');
  return (
    <OptionGroup label={t('activity.label')}>
      {activityLevels.map((activity) => (
        <OptionCard
          key={activity}
          {...ACTIVITY_ICONS[activity]}
          title={t(`activity.level${activity}.name`)}
          subtitle={t(`activity.level${activity}.description`)}
          selected={activity === answers.activity}
          onPress={() => updateAnswers({ activity })}
          minHeight={88}
        />
      ))}
    </OptionGroup>
  );
}
