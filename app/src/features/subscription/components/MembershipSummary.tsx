import { meters } from '@mesura/core/limits';
import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { useIsPro, usePaywall } from '../hooks';
import { useMembership } from '../useMembership';
import { useResetTime } from '../useResetTime';
import { AllowanceMeter } from './AllowanceMeter';

/** With less room than this, times the font scale, the button wraps below the title. */
const MIN_TITLE_WIDTH = 120;

interface PillButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => unknown;
}

function PillButton({ label, icon, onPress }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        {icon && <Icon icon={icon} size={16} color="membershipDeep" />}
        <Text variant="secondary" weight="semibold" color="membershipDeep">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The plan and what is left of today's allowances. A subscriber's button needs `onManage`. */
export function MembershipSummary({ onManage }: { onManage?: () => void }) {
  const { t } = useTranslation('subscription');
  const { subscription } = useRuntime();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isPro = useIsPro();
  const membership = useMembership();
  const openPaywall = usePaywall();
  const resetTime = useResetTime();
  useEffect(() => void subscription.refresh(), [subscription]);

  return (
    <Hero variant={isPro ? 'forest' : 'membership'} style={styles.card}>
      <View style={layout.wrap}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
          <View style={layout.row}>
            {isPro && <Icon icon={Sparkles} size={18} color="gold" />}
            <Text role="heading" variant="heading" color="white" style={layout.shrink}>
              {t(isPro ? 'productName' : 'membership.freePlan')}
            </Text>
          </View>
          <Text variant="caption" color={isPro ? 'onForest' : 'white'}>
            {isPro || membership?.transferred
              ? membership?.statusText
              : t('membership.resets', { resetTime })}
          </Text>
        </View>
        {isPro && onManage && <PillButton label={t('actions.manage')} onPress={onManage} />}
        {!isPro && (
          <PillButton
            label={t('actions.getPro')}
            icon={Sparkles}
            onPress={() => openPaywall('settings')}
          />
        )}
      </View>
      <View style={styles.meters}>
        {meters.map((meter) => (
          <AllowanceMeter key={meter} meter={meter} color={isPro ? 'gold' : 'white'} />
        ))}
      </View>
    </Hero>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.md, paddingTop: space.md },
  meters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  target: { minHeight: size.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.chip,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
