import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { useNavigator } from '@/navigation/useNavigator';

interface GetHelpLinkProps extends Pick<ButtonProps, 'variant' | 'icon' | 'style'> {
  /** Omits the question that precedes "Get help". */
  isCompact?: boolean;
}

export function GetHelpLink({ isCompact, ...props }: GetHelpLinkProps) {
  const { t } = useTranslation('help');
  const navigation = useNavigator();
  return (
    <Button
      variant="text"
      size="small"
      label={t(isCompact ? 'title' : 'link')}
      {...props}
      onPress={() => navigation.navigate('GetHelp')}
    />
  );
}
