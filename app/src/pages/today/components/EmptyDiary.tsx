import type { Day } from '@mesura/core/days';
import { slots } from '@mesura/core/nutrition';
import Camera from 'lucide-react-native/icons/camera';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AddMark } from '@/features/foods/components/AddMark';
import { useStartScan } from '@/features/scan/useStartScan';
import { useIsShortWindow } from '@/hooks/useDisplaySize';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** Shown while no day has an entry. */
export function EmptyDiary({ day }: { day: Day }) {
  const { t } = useTranslation(['today', 'common', 'addFood']);
  const styles = useStyles();
  const navigation = useNavigator();
  const { diary } = useRuntime();
  const startScan = useStartScan();
  // In a short window, the icon and the message would push the action under the tab bar.
  const isShortWindow = useIsShortWindow();
  const message = t('empty.firstMessage');

  return (
    <Card padding={0}>
      <EmptyState
        icon={isShortWindow ? undefined : Utensils}
        title={t('empty.title')}
        message={isShortWindow ? undefined : message}
        action={{
          label: t('empty.firstAction'),
          icon: Camera,
          onPress: () => startScan({ date: day, slot: diary.slotNow() }),
        }}
      />
      {isShortWindow && (
        <Text variant="caption" color="secondary" align="center" style={styles.hint}>
          {message}
        </Text>
      )}
      <View style={styles.slotRow}>
        {slots.map((slot) => (
          <Touchable
            key={slot}
            aria-label={t(`addFood:addTo.${slot}`)}
            onPress={() => navigation.navigate('AddFood', { slot })}
            style={styles.slotButton}
          >
            <AddMark />
            <Text variant="tag" numberOfLines={1} adjustsFontSizeToFit>
              {t(`common:slots.${slot}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hint: { paddingHorizontal: space.lg },
  slotRow: { flexDirection: 'row', gap: space.xs, padding: space.sm },
  slotButton: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.inset,
  },
}));
