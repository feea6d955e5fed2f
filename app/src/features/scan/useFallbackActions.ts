import type { Placement } from '@mesura/core/diary/entry';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '@/navigation/useNavigator';

/** Button props for the ways to log that need neither the camera nor the network. */
export function useFallbackActions(
  { date, slot }: Placement,
  method: 'replace' | 'push' = 'replace',
) {
  const { t } = useTranslation('scan');
  const navigation = useNavigator();
  return {
    manualAction: {
      label: t('actions.addManually'),
      icon: PencilLine,
      onPress: () => navigation[method]('ManualEntry', { date, slot }),
    },
    searchAction: {
      label: t('actions.search'),
      icon: Search,
      onPress: () => navigation[method]('Search', { date, slot }),
    },
  };
}
