import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { ADD_BUTTON_SIZE } from './geometry';

export function AddFoodButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('tabs.addFood')} onPress={onPress} style={styles.button}>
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
