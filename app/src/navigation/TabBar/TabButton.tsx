import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabParams } from '../params';
import { TAB_HEIGHT } from './geometry';

const TAB_ICONS = { Today: House, Fasting: Timer, Coach: MessageCircle, Progress: ChartLine };

interface TabButtonProps {
  routeName: keyof TabParams;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ routeName, selected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${routeName}`);
  const color = selected ? 'green' : 'secondary';
  return (
    <Touchable
      // iOS maps no accessibility trait to the `tab` role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={TAB_ICONS[routeName]} size={24} color={color} />
      <Text
        variant="tag"
        weight={selected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: TAB_HEIGHT, paddingTop: 10 },
});
