import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import type { ExportKind } from '@/features/backup';
import { useExport } from '@/features/backup/useExport';
import type { Tone } from '@/styles/theme';

export function ExportRow({
  kind,
  icon,
  tone,
}: {
  kind: ExportKind;
  icon: LucideIcon;
  tone: Tone;
}) {
  const { t } = useTranslation('backup');
  const exporting = useExport(kind);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`export.${kind}.title`)}
      subtitle={t(`export.${kind}.subtitle`)}
      chevron={false}
      trailing={
        exporting.busy ? <Spinner size={18} /> : <Icon icon={Share} size={18} color="secondary" />
      }
      onPress={exporting.run}
    />
  );
}
