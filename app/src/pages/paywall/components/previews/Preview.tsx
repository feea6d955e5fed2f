import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LimitedFontScale, Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Headline } from '../Headline';

interface Stat {
  label: string;
  value: string;
}

interface PreviewProps {
  title: string;
  message: string;
  leadingStat: Stat;
  trailingStat?: Stat;
  /** What Pro adds to the figures above it. */
  lockedText: string;
  isExample: boolean;
  /** Reserves the layout without drawing, so that an example never flashes before real data. */
  isPending?: boolean;
  /** The illustration, which a short window omits to keep the prices in view. */
  children: ReactNode;
}

function StatText({ label, value, align }: Stat & { align: 'left' | 'right' }) {
  return (
    <View accessible style={align === 'left' && layout.fill}>
      <Text variant="caption" color="onForest" align={align}>
        {label}
      </Text>
      <Text variant="heading" weight="semibold" color="white" align={align} numberOfLines={1}>
        {value}
      </Text>
    </View>
  );
}

/** One page of the pager: a headline above a card that shows the feature. */
export function Preview(props: PreviewProps) {
  const { title, message, leadingStat, trailingStat, lockedText, isExample, isPending, children } =
    props;
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View aria-hidden={isPending} style={[styles.preview, isPending && styles.pending]}>
      <Headline title={title} message={message} />
      <LimitedFontScale>
        <View style={styles.card}>
          {isExample && (
            <View style={styles.exampleTag}>
              <Text variant="tag" color="forestDeep">
                {t('example')}
              </Text>
            </View>
          )}
          <View style={layout.spread}>
            <StatText {...leadingStat} align="left" />
            {trailingStat && <StatText {...trailingStat} align="right" />}
          </View>
          {!isShortWindow && children}
          <View style={styles.lockedRow}>
            <Text variant="secondary" color="white" style={layout.fill}>
              {lockedText}
            </Text>
            <Icon icon={Lock} size={16} color="gold" />
          </View>
        </View>
      </LimitedFontScale>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { flexGrow: 1, gap: space.lg },
  pending: { opacity: 0 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.glassLight,
    backgroundColor: `${colors.white}17`,
  },
  // Not a Tag, whose dark tints are indistinct on the forest hero.
  exampleTag: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.forestAccent,
  },
  lockedRow: {
    ...layout.row,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.inset,
    backgroundColor: colors.glass,
  },
}));
