import { isBackupDue, MIN_LOGGED_DAYS } from '@mesura/core/backup/backupSchedule';
import { dayOf } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { PromptCard } from '@/components/PromptCard';
import { useSetting } from '@/db/settings';
import { useExport } from '@/features/backup/useExport';
import { useProfile } from '@/features/profile/useProfile';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime, useToday } from '@/runtime/context';

export function BackupPrompt() {
  const { t } = useTranslation('backup');
  const { backup, clock } = useRuntime();
  const today = useToday();
  const dates = {
    startedOn: dayOf(useProfile().createdAt, clock.timeZone()),
    backedUpOn: useSetting(backup.backedUpOn),
    postponedOn: useSetting(backup.postponedOn),
  };
  const isDue = isBackupDue(dates, today);
  const { data: hasLoggedWeek } = useScreenQuery({
    queryKey: ['diary', 'hasLoggedWeek'],
    queryFn: async () => (await backup.countLoggedDays()) >= MIN_LOGGED_DAYS,
    enabled: isDue,
  });
  const exporting = useExport('everything');
  const postponing = useAction(() => backup.postponedOn.set(today));
  if (!isDue || !hasLoggedWeek) return null;

  return (
    <PromptCard
      picture="hourglass"
      title={t('prompt.title')}
      message={t('prompt.message')}
      primaryAction={{ label: t('prompt.save'), busy: exporting.busy, onPress: exporting.run }}
      secondaryAction={{ label: t('prompt.postpone'), onPress: postponing.run }}
    />
  );
}
