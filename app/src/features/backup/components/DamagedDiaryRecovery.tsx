import { dayOf } from '@mesura/core/days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { isCorruptionError } from '@/db/corruption';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import type { RuntimeHost } from '@/runtime/host';
import { layout } from '@/styles/layout';
import { eraseDamagedDiary, exportDamagedDiary } from '../damagedDiary';
import { getRecordKind } from '../importPreview';
import type { ExportPart } from '../writeExportFile';

/** Shown instead of the app when the launch cannot read the open diary. Needs a `LayerHost`. */
export function DamagedDiaryRecovery({ host }: { host: RuntimeHost }) {
  const { t } = useTranslation(['backup', 'account', 'common']);
  const confirm = useConfirm();
  const [exportNotice, setExportNotice] = useState<string | null>(null);

  const getPartName = (part: ExportPart) =>
    part === 'profile' ? t('account:damaged.profile') : t(`import.kinds.${getRecordKind(part)}`);

  async function shareExport() {
    const services = await host.getServices();
    const today = dayOf(services.clock.now(), services.clock.timeZone());
    const name = `${t('export.everything.fileName')}-${today}.json`;
    const damagedParts = await exportDamagedDiary(services, { name, mimeType: 'application/json' });
    const kinds = new Set(damagedParts.map(getPartName));
    if (kinds.size === 0) return t('account:damaged.exportedAll');
    return t('account:damaged.exportedPart', { names: [...kinds].join('; ').toLowerCase() });
  }

  const exportDiary = useAction(async () => {
    try {
      setExportNotice(await shareExport());
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      setExportNotice(t('account:damaged.unreadable'));
    }
  }, t('export.failed'));

  const startFresh = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('account:damaged.confirmTitle'),
      message: t('account:damaged.confirmMessage'),
      confirmLabel: t('account:damaged.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await eraseDamagedDiary(await host.getServices());
    await host.launch();
  });

  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <Card role="alert">
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t('account:damaged.title')}
          message={t('account:damaged.message')}
        />
        <View style={layout.stack}>
          {exportNotice !== null && <Banner message={exportNotice} />}
          <Button
            label={t('account:damaged.export')}
            busy={exportDiary.busy}
            onPress={exportDiary.run}
          />
          <Button
            variant="danger"
            label={t('account:damaged.startFresh')}
            disabled={exportDiary.busy}
            onPress={startFresh.run}
          />
          <Button
            variant="text"
            label={t('common:retry')}
            disabled={exportDiary.busy}
            onPress={host.launch}
          />
        </View>
      </Card>
    </Screen>
  );
}
