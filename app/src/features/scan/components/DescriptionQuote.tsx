import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/styles/tokens';

/** Takes the photo's position for a meal described in words. */
export function DescriptionQuote({ text }: { text: string }) {
  const { t } = useTranslation('scan');
  return (
    <Text
      variant="heading"
      weight="medium"
      color="white"
      align="center"
      numberOfLines={4}
      style={styles.quote}
    >
      {t('describe.quote', { text })}
    </Text>
  );
}

const styles = StyleSheet.create({ quote: { paddingHorizontal: space.xxl } });
