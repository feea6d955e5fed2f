import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToastClearance } from '@/components/Toast/useToastClearance';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { Camera } from '../useCamera';

const SHUTTER_SIZE = 80;
/** The shutter and the caption under it. */
const CONTROLS_HEIGHT = SHUTTER_SIZE + 40;

type LabelledButtonProps = TouchableProps & { icon: LucideIcon; label: string; isActive?: boolean };

export function LabelledButton({ icon, label, isActive, ...props }: LabelledButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.labelledButton}>
      <View style={[layout.centre, styles.circle, isActive && styles.activeCircle]}>
        <Icon icon={icon} size={22} color={isActive ? 'forestDeep' : 'white'} />
      </View>
      <Text variant="caption" weight="medium" color="white" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TorchButton({ camera }: { camera: Camera }) {
  const { t } = useTranslation('scan');
  return (
    <LabelledButton
      role="switch"
      aria-checked={camera.isTorchOn}
      icon={Flashlight}
      label={t('camera.torch')}
      isActive={camera.isTorchOn}
      onPress={camera.toggleTorch}
    />
  );
}

interface CameraControlsProps {
  camera: Camera;
  onShutter: () => unknown;
  onGallery: () => unknown;
}

export function CameraControls({ camera, onShutter, onGallery }: CameraControlsProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  useToastClearance(useBottomInset() + CONTROLS_HEIGHT);
  return (
    <View style={styles.row}>
      <LabelledButton icon={ImageIcon} label={t('camera.gallery')} onPress={onGallery} />
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={camera.status !== 'ready'}
        onPress={onShutter}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <TorchButton camera={camera} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-evenly' },
  labelledButton: {
    alignItems: 'center',
    gap: 6,
    width: 96,
    paddingTop: (SHUTTER_SIZE - size.button) / 2,
  },
  circle: {
    width: size.button,
    height: size.button,
    borderRadius: radius.pill,
    backgroundColor: colors.glassLight,
  },
  activeCircle: { backgroundColor: colors.white },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.white,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.white },
}));
