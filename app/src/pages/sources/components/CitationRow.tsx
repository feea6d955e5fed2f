import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { Citation } from '../citations';

export function CitationRow({ citation: { title, publisher, url } }: { citation: Citation }) {
  const { t } = useTranslation('sources');
  const styles = useStyles();
  const isOnline = useOnline();
  const opening = useAction(
    () => (isOnline ? Linking.openURL(url) : showToast(t('linkOffline'))),
    t('linkFailed'),
  );
  return (
    <Touchable
      role="link"
      accessibilityHint={t('linkHint')}
      onPress={opening.run}
      style={styles.row}
    >
      <View style={layout.fill}>
        <Text variant="secondary" weight="semibold" color="green">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {publisher}
        </Text>
      </View>
      <Icon icon={ExternalLink} size={16} color="green" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
