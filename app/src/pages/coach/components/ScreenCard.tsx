import type { CardScreen } from '@mesura/core/contract/coach';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useStartScan } from '@/features/scan/useStartScan';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function ScreenCard({ screen }: { screen: CardScreen }) {
  const { t } = useTranslation('coach');
  const { calendar, diary } = useRuntime();
  const { navigate } = useNavigator();
  const startScan = useStartScan();
  const getPlacement = () => ({ date: calendar.today(), slot: diary.slotNow() });

  const destinations: Record<CardScreen, { icon: LucideIcon; onPress: () => unknown }> = {
    scan: { icon: Camera, onPress: () => startScan(getPlacement()) },
    search: { icon: Search, onPress: () => navigate('Search', getPlacement()) },
    fasting: { icon: Timer, onPress: () => navigate('Tabs', { screen: 'Fasting' }) },
    weight: { icon: Scale, onPress: () => navigate('AddWeight') },
    water: { icon: GlassWater, onPress: () => navigate('Water') },
    progress: { icon: ChartLine, onPress: () => navigate('Tabs', { screen: 'Progress' }) },
    pantry: { icon: ChefHat, onPress: () => navigate('Pantry') },
    goals: { icon: Target, onPress: () => navigate('Goals') },
    diet: { icon: Leaf, onPress: () => navigate('Diet') },
    reminders: { icon: Bell, onPress: () => navigate('Reminders') },
    settings: { icon: Settings, onPress: () => navigate('Settings') },
    sources: { icon: BookOpen, onPress: () => navigate('Sources', { topic: 'targets' }) },
    support: { icon: MessageCircle, onPress: () => navigate('Support') },
  };
  const { icon, onPress } = destinations[screen];

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={t(`cards.screens.${screen}`)}
        onPress={onPress}
      />
    </ListGroup>
  );
}
