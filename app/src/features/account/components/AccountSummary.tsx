import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useLoggedDayCount, useSignedInAccount } from '../hooks';

/** The avatar, name and status of the current user. `nameLineCount` truncates a long address. */
export function AccountSummary({ nameLineCount }: { nameLineCount?: number }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const format = useFormat();
  const account = useSignedInAccount();
  const dayCount = useLoggedDayCount();
  const name = account ? (account.email ?? t('summary.appleAccount')) : t('summary.guest');
  const status = t(account ? 'summary.signedIn' : 'summary.notSignedIn');
  const loggedDays = t('summary.loggedDays', { count: dayCount, days: format.number(dayCount) });

  return (
    <View style={styles.row}>
      <View style={[layout.centre, styles.avatar]}>
        <Icon icon={UserRound} size={22} />
      </View>
      <View style={layout.shrink}>
        <Text variant="heading" numberOfLines={nameLineCount} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="secondary" color="secondary">
          {dayCount > 0 ? `${status} · ${loggedDays}` : status}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: { width: 48, height: 48, borderRadius: radius.pill, backgroundColor: colors.loggedDay },
}));
