import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { space } from '@/styles/tokens';

export function Headline({ title, message }: { title: string; message: string }) {
  const titleVariant = useIsNarrowWindow() ? 'heading' : 'title';
  return (
    <View style={styles.headline}>
      <Text role="heading" variant={titleVariant} color="white" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="onForest" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs } });
