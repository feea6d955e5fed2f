import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { space } from '@/styles/tokens';

export function IdeasPlaceholder({
  isLoading,
  isTargetReached,
}: {
  isLoading: boolean;
  isTargetReached: boolean;
}) {
  const { t } = useTranslation('pantry');
  if (isLoading) {
    return (
      <Card padding={space.xxl * 2} gap={space.md}>
        <Spinner label={t('ideas.loading')} />
        <Text aria-hidden variant="secondary" color="secondary" align="center">
          {t('ideas.loading')}
        </Text>
      </Card>
    );
  }
  return (
    <Card padding={space.sm}>
      {isTargetReached ? (
        <EmptyState
          icon={CircleCheck}
          title={t('ideas.targetReachedTitle')}
          message={t('ideas.targetReachedMessage')}
        />
      ) : (
        <EmptyState
          icon={ChefHat}
          tone="carbs"
          title={t('ideas.introTitle')}
          message={t('ideas.introMessage')}
        />
      )}
    </Card>
  );
}
