import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A cross in place of the back arrow, for a page that was presented. */
  close?: boolean;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function PageHeader({ title, subtitle, close, onBack, trailing }: PageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [trailingWidth, setTrailingWidth] = useState<number>(size.touch);
  // Centres the title beside a wide `trailing`. In a narrow window the two would touch.
  const titleOffset = useIsNarrowWindow() ? 0 : trailingWidth - size.touch;
  return (
    <View style={layout.row}>
      <IconButton
        icon={close ? X : ChevronLeft}
        label={t(close ? 'close' : 'back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={[layout.fill, styles.content]}>
        {!!trailing && <View style={[layout.shrink, { width: titleOffset }]} />}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="secondary" align="center">
              {subtitle}
            </Text>
          )}
        </View>
        {!trailing && <View style={styles.spacer} />}
      </View>
      {!!trailing && (
        <View
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
          style={[layout.row, styles.trailing]}
        >
          {trailing}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1, maxWidth: '100%' },
  trailing: { minWidth: size.touch },
  // Centres the title by mirroring the back button, and shrinks before a long title wraps.
  spacer: { width: size.touch + space.sm, flexShrink: 1 },
});
