import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { LimitedFontScale, Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

export function CameraTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <>
      <Text role="heading" variant="heading" color="white" align="center" numberOfLines={1}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" weight="medium" color="white" align="center" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

/** A header for a dark background: a close button, `children` in the centre, and an `action`. */
export function CameraHeader({ action, children }: { action?: ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + space.xs;
  return (
    <View style={[layout.row, styles.header, { paddingTop }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton icon={X} label={t('close')} variant="glass" onPress={navigation.goBack} />
      <View style={layout.fill}>
        <LimitedFontScale>{children}</LimitedFontScale>
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  action: { minWidth: size.touch },
});
