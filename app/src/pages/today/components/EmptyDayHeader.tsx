import type { Day } from '@mesura/core/days';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { useStartScan } from '@/features/scan/useStartScan';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function EmptyDayHeader({ day }: { day: Day }) {
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const startScan = useStartScan();
  return (
    <>
      <View style={[layout.wrap, styles.header]}>
        <Text color="secondary" style={styles.title}>
          {t('empty.title')}
        </Text>
        <Button
          label={t('empty.action')}
          icon={Camera}
          size="small"
          onPress={() => startScan({ date: day, slot: diary.slotNow() })}
        />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm, rowGap: space.xs },
  title: { flexGrow: 1, flexBasis: 100 },
});
