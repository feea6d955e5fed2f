import { SUPPORT_TEXT_MAX_LENGTH } from '@mesura/core/contract/support';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function ReportButton({ replyText }: { replyText: string }) {
  const { t } = useTranslation('coach');
  const { support } = useRuntime();
  const confirm = useConfirm();
  const reporting = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('report.title'),
      message: t('report.message'),
      confirmLabel: t('report.confirm'),
    });
    if (!isConfirmed) return;
    const result = await support.send(
      `${t('report.prefix')}\n\n${replyText}`.slice(0, SUPPORT_TEXT_MAX_LENGTH),
    );
    showToast(t(result.ok ? 'report.sent' : 'report.failed'));
  });
  return (
    <IconButton
      icon={Flag}
      variant="plain"
      color="outline"
      label={t('report.action')}
      onPress={reporting.run}
    />
  );
}
