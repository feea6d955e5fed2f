import type { Placement } from '@mesura/core/diary/entry';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useStartScan } from '@/features/scan/useStartScan';
import { useAllowance, useEarlyAccess } from '@/features/subscription/hooks';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { OptionTile } from './OptionTile';

export function LoggingOptions({ placement }: { placement: Placement }) {
  const { t } = useTranslation(['addFood', 'barcode']);
  const navigation = useNavigator();
  const startScan = useStartScan({ replace: true });
  const { left, limit } = useAllowance().scans;
  const hasEarlyAccess = useEarlyAccess();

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
          onPress={() => navigation.replace('ScanBarcode', placement)}
        />
      </View>
      <View style={styles.row}>
        <OptionTile
          icon={Search}
          tone="carbs"
          title={t('options.search')}
          hint={t('options.searchHint')}
          onPress={() => navigation.replace('Search', placement)}
        />
        <OptionTile
          icon={PenLine}
          tone="protein"
          title={t('options.manual')}
          hint={t('options.manualHint')}
          onPress={() => navigation.replace('ManualEntry', placement)}
        />
      </View>
      {hasEarlyAccess && (
        <Button
          label={t('options.describe')}
          icon={Sparkles}
          variant="tint"
          size="medium"
          onPress={() => startScan(placement, 'DescribeMeal')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
