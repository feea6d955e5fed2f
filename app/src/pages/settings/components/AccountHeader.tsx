import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { AccountSummary } from '@/features/account/components/AccountSummary';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function AccountHeader() {
  const { t } = useTranslation('account');
  const navigation = useNavigator();
  return (
    <Touchable
      accessibilityHint={t('summary.hint')}
      style={[layout.spread, { marginTop: space.sm, paddingRight: 14 }]}
      onPress={() => navigation.navigate('Account')}
    >
      <AccountSummary nameLineCount={1} />
      <Icon icon={ChevronRight} size={16} color="secondary" />
    </Touchable>
  );
}
