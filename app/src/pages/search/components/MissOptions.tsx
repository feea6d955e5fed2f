import type { LucideIcon } from 'lucide-react-native';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { GroupTitle } from '@/components/ListGroup';
import { Spinner } from '@/components/Spinner';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsPro } from '@/features/subscription/hooks';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useOnline } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import type { FoodEstimate } from '../hooks/useFoodEstimate';

interface OptionTileProps {
  icon: LucideIcon;
  label: string;
  hasProTag?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

const OptionTile = memo(function OptionTile({
  icon,
  label,
  hasProTag,
  isBusy,
  disabled,
  onPress,
}: OptionTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.tile, !isLargeText && layout.fill]}
    >
      {isBusy ? <Spinner size={20} color="green" /> : <Icon icon={icon} color="green" />}
      <View style={[layout.wrap, styles.label]}>
        <Text variant="caption" weight="semibold" align="center" style={layout.shrink}>
          {label}
        </Text>
        {hasProTag && <Tag tone="gold" label={t('pro')} />}
      </View>
    </Touchable>
  );
});

interface MissOptionsProps {
  title: string;
  estimate: FoodEstimate;
  onScanLabel: () => unknown;
  onTypeFood: () => unknown;
}

/** The three ways to add a food that the search did not find. */
export function MissOptions({ title, estimate, onScanLabel, onTypeFood }: MissOptionsProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isOnline = useOnline();
  const isPro = useIsPro();
  const message = isOnline ? estimate.failureMessage : t('miss.offline');

  return (
    <View style={layout.stack}>
      <GroupTitle title={title} />
      {!!message && <Banner message={message} />}
      <View style={isLargeText ? layout.stack : styles.tiles}>
        <OptionTile
          icon={Sparkles}
          label={t('miss.estimate')}
          hasProTag={!isPro}
          isBusy={estimate.isPending}
          disabled={!isOnline}
          onPress={estimate.request}
        />
        <OptionTile
          icon={ScanText}
          label={t('miss.label')}
          disabled={!isOnline}
          onPress={onScanLabel}
        />
        <OptionTile icon={PenLine} label={t('miss.type')} onPress={onTypeFood} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  label: { justifyContent: 'center', columnGap: space.xs, minHeight: 20, maxWidth: '100%' },
}));
