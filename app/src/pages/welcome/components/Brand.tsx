import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function Brand() {
  const { t } = useTranslation('onboarding');
  return (
    <View style={styles.brand}>
      <View style={[layout.row, styles.wordmark]}>
        <Logo />
        <Text role="heading" variant="hero">
          Mesura
        </Text>
      </View>
      <Text
        variant="heading"
        weight="regular"
        color="secondary"
        align="center"
        style={styles.tagline}
      >
        {t('welcome.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.md },
  wordmark: { gap: space.md },
  tagline: { maxWidth: 280 },
});
