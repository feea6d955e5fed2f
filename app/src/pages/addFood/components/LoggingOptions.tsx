import type { Placement } from '@mesura/core/diary/entry';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStartScan } from '@/features/scan/useStartScan';
import { useAllowance } from '@/features/subscription/hooks';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { DescribeButton } from './DescribeButton';
import { OptionTile } from './OptionTile';

interface LoggingOptionsProps {
  placement: Placement;
  /** Keeps the sheet in the stack, so that Back returns to what was typed in it. */
  keepsSheet: boolean;
}

export function LoggingOptions({ placement, keepsSheet }: LoggingOptionsProps) {
  const { t } = useTranslation(['addFood', 'barcode']);
  const navigation = useNavigator();
  const startScan = useStartScan({ replace: !keepsSheet });
  const { left, limit } = useAllowance().scans;

  function openPage(name: 'ScanBarcode' | 'Search' | 'ManualEntry') {
    if (keepsSheet) navigation.navigate(name, placement);
    else navigation.replace(name, placement);
  }

  return (
    <View style={layout.stack}>
      <View style={styles.row}>
        <OptionTile
          icon={Camera}
          tone="green"
          title={t('options.scan')}
          hint={limit === null ? t('options.scanHint') : t('options.scansLeft', { left, limit })}
          onPress={() => startScan(placement)}
        />
        <OptionTile
          icon={ScanBarcode}
          tone="danger"
          title={t('barcode:option.title')}
          hint={t('barcode:option.hint')}
          onPress={() => openPage('ScanBarcode')}
        />
      </View>
      <View style={styles.row}>
        <OptionTile
          icon={Search}
          tone="carbs"
          title={t('options.search')}
          hint={t('options.searchHint')}
          onPress={() => openPage('Search')}
        />
        <OptionTile
          icon={PenLine}
          tone="protein"
          title={t('options.manual')}
          hint={t('options.manualHint')}
          onPress={() => openPage('ManualEntry')}
        />
      </View>
      <DescribeButton onPress={() => startScan(placement, 'DescribeMeal')} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
