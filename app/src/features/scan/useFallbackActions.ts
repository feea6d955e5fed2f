import type { Placement } from '@mesura/core/diary/entry';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '@/navigation/useNavigator';

/** Button props for the ways to log that need neither the camera nor the network. */
export function useFallbackActions(
  { date, slot }: Placement,
  method: 'replace' | 'push' = 'replace',
  onOpen?: () => void,
) {
  const { t } = useTranslation('scan');
  const navigation = useNavigator();

  function openPage(name: 'ManualEntry' | 'Search') {
    onOpen?.();
    navigation[method](name, { date, slot });
  }

  return {
    manualAction: {
      label: t('actions.addManually'),
      icon: PencilLine,
      onPress: () => openPage('ManualEntry'),
    },
    searchAction: {
      label: t('actions.search'),
      icon: Search,
      onPress: () => openPage('Search'),
    },
  };
}
