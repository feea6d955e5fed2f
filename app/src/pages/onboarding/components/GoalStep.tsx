import { goals } from '@mesura/core/targets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '@/components/OptionCard';
import type { StepProps } from '../hooks/useOnboarding';
import { Hint } from './Hint';
import { OptionGroup } from './OptionGroup';

const GOAL_ICONS = {
  fat_loss: { icon: Flame, tone: 'fat' },
  muscle_gain: { icon: Dumbbell, tone: 'protein' },
  performance: { icon: Zap, tone: 'carbs' },
  habits: { icon: Sprout, tone: 'green' },
} as const;

export function GoalStep({ onboarding: { answers, updateAnswers } }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <>
      <OptionGroup label={t('goal.label')}>
        {goals.map((goal) => (
          <OptionCard
            key={goal}
            {...GOAL_ICONS[goal]}
            title={t(`common:goals.${goal}`)}
            subtitle={t(`goal.${goal}.description`)}
            tag={t(`goal.${goal}.effect`)}
            selected={goal === answers.goal}
            onPress={() => updateAnswers({ goal })}
            minHeight={116}
          />
        ))}
      </OptionGroup>
      <Hint icon={Info} text={t('changeLater')} />
    </>
  );
}
