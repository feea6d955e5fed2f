import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useSetting } from '@/db/settings';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

/** Shows a dot while the support chat has an unread reply. */
export function SettingsButton() {
  const { t } = useTranslation(['today', 'support']);
  const styles = useStyles();
  const navigation = useNavigator();
  const hasUnreadReply = useSetting(useRuntime().support.syncState).unreadCount > 0;
  return (
    <View>
      <IconButton
        icon={Settings}
        label={t('settings')}
        accessibilityHint={hasUnreadReply ? t('support:notification.title') : undefined}
        onPress={() => navigation.navigate('Settings')}
      />
      {hasUnreadReply && <View style={[styles.unreadDot, layout.untouchable]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  unreadDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.wash,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
