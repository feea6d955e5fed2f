import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { LimitedFontScale } from '@/components/Text';
import { useNavigator } from '@/navigation/useNavigator';
import type { SourceTopic } from '../topics';

interface SourcesLinkProps extends Pick<ButtonProps, 'variant' | 'style'> {
  topic: SourceTopic;
}

/** App Review guideline 1.4.1 requires citations that are easy to find from each health figure. */
export function SourcesLink({ topic, ...props }: SourcesLinkProps) {
  const { t } = useTranslation('sources');
  const navigation = useNavigator();
  return (
    <LimitedFontScale>
      <Button
        variant="text"
        size="small"
        icon={BookOpen}
        label={t('link')}
        {...props}
        onPress={() => navigation.navigate('Sources', { topic })}
      />
    </LimitedFontScale>
  );
}
