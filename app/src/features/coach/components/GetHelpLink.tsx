import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { useNavigator } from '@/navigation/useNavigator';

export function GetHelpLink(props: Partial<Omit<ButtonProps, 'onPress'>>) {
  const { t } = useTranslation('help');
  const navigation = useNavigator();
  return (
    <Button
      variant="text"
      size="small"
      label={t('link')}
      {...props}
      onPress={() => navigation.navigate('GetHelp')}
    />
  );
}
