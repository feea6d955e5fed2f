import { FREE_DAILY, type Meter } from '@mesura/core/limits';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { useAllowance } from '@/features/subscription/hooks';
import { layout } from '@/styles/layout';
import { useTransition } from '@/styles/motion';
import { useTheme } from '@/styles/theme';

const EMBLEM_SIZE = 68;
const HALO_RADIUS = 200;
const HALO_RING_RADII = [62, 102, 148, 198];

/** A glow and concentric rings that expand from behind `children`. The hero clips them. */
function Halo({ color, children }: { color: 'mint' | 'gold'; children: ReactNode }) {
  const { colors } = useTheme();
  const scale = useTransition(1, { from: 0.7 });
  const gradientId = `halo-${color}`;
  const centre = { cx: HALO_RADIUS, cy: HALO_RADIUS };
  return (
    <Animated.View style={[layout.centre, { transform: [{ scale }] }]}>
      <View aria-hidden style={[styles.halo, layout.untouchable]}>
        <Svg width={HALO_RADIUS * 2} height={HALO_RADIUS * 2}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors[color]} stopOpacity={0.26} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...centre} r={HALO_RADIUS / 2} fill={`url(#${gradientId})`} />
          {HALO_RING_RADII.map((radius) => (
            <Circle
              key={radius}
              {...centre}
              r={radius}
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.07}
            />
          ))}
        </Svg>
      </View>
      {children}
    </Animated.View>
  );
}

export function IconEmblem({ icon }: { icon: LucideIcon }) {
  const { colors } = useTheme();
  return (
    <Halo color="gold">
      <View style={[layout.centre, styles.disc, { backgroundColor: colors.gold }]}>
        <Icon icon={icon} size={32} color="onGold" />
      </View>
    </Halo>
  );
}

export function UsageEmblem({ meter, icon }: { meter: Meter; icon: LucideIcon }) {
  const { t } = useTranslation('subscription');
  const limit = FREE_DAILY[meter];
  // Usage can exceed the free limit on the day that Pro ends.
  const used = Math.min(useAllowance()[meter].used, limit);
  return (
    <Halo color="mint">
      <Ring
        size={EMBLEM_SIZE}
        stroke={6}
        progress={used / limit}
        trackColor="glassLight"
        label={t(`benefits.${meter}.title`)}
        valueText={t('membership.used', { used, limit })}
      >
        <Icon icon={icon} size={16} color="forestAccent" />
        <Text variant="secondary" weight="semibold" color="white" maxFontSizeMultiplier={1.2}>
          {`${used} / ${limit}`}
        </Text>
      </Ring>
    </Halo>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: EMBLEM_SIZE / 2 - HALO_RADIUS,
    left: EMBLEM_SIZE / 2 - HALO_RADIUS,
    width: HALO_RADIUS * 2,
    height: HALO_RADIUS * 2,
  },
  disc: { width: EMBLEM_SIZE, height: EMBLEM_SIZE, borderRadius: EMBLEM_SIZE / 2 },
});
