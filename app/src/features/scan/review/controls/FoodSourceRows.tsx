import type { Portion } from '@mesura/core/diary/portion';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { useRequestResult } from '@/navigation/routeResults';

interface FoodSourceRowsProps {
  /** Search returns at the first food, without asking for its amount. */
  isSingle?: boolean;
  onOpen: () => void;
  /** Receives no portions if the user goes back. */
  onPick: (portions: Portion[]) => void;
}

/** Rows that pick foods from Search or by barcode. */
export function FoodSourceRows({ isSingle, onOpen, onPick }: FoodSourceRowsProps) {
  const { t } = useTranslation('review');
  const pickFoods = usePickFoods();
  const pickProduct = useRequestResult('PickBarcode');

  async function openSearch() {
    onOpen();
    onPick(await pickFoods({ single: isSingle }));
  }

  async function openScanner() {
    onOpen();
    const portion = await pickProduct();
    onPick(portion ? [portion] : []);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Search} tone="carbs" />}
        title={t('add.search')}
        onPress={openSearch}
      />
      <ListRow
        leading={<IconTile icon={ScanBarcode} tone="danger" />}
        title={t('add.barcode')}
        onPress={openScanner}
      />
    </>
  );
}
