import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useStartScan } from '@/features/scan/useStartScan';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { tick } from '@/styles/motion';
import { makeStyles, useTheme } from '@/styles/theme';
import { ADD_BUTTON_SIZE } from './geometry';

/** A tap opens Add Food. A long press, or its screen reader action, opens the camera. */
export function AddFoodButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation(['common', 'addFood']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { diary } = useRuntime();
  const startScan = useStartScan();

  function openCamera() {
    tick();
    void startScan({ date: diary.store.getState().day, slot: diary.slotNow() });
  }

  return (
    <Touchable
      aria-label={t('tabs.addFood')}
      accessibilityActions={[{ name: 'scanPhoto', label: t('addFood:options.scan') }]}
      onAccessibilityAction={openCamera}
      onLongPress={openCamera}
      onPress={onPress}
      style={styles.button}
    >
      <LinearGradient
        colors={[colors.mint, colors.membership]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[layout.centre, styles.gradient]}
      >
        <Icon icon={Plus} size={28} color="white" strokeWidth={2.4} />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
    boxShadow: shadows.centreButton,
  },
  gradient: { width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE, borderRadius: ADD_BUTTON_SIZE / 2 },
}));
