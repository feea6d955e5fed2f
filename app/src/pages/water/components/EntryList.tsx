import { findDrunkAt } from '@mesura/core/water/entry';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { WaterEntry } from '@/db/schema/water';
import { useWaterSettings } from '@/features/water/hooks';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useTimeZone } from '@/runtime/context';

function EntryRow({ entry, onRemoved }: { entry: WaterEntry; onRemoved: (id: string) => void }) {
  const { t } = useTranslation('water');
  const format = useFormat();
  const { water } = useRuntime();
  const amount = format.volume(entry.ml, useWaterSettings().unit);
  const drunkAt = findDrunkAt(entry, useTimeZone());
  const time = drunkAt === null ? undefined : format.time(drunkAt);

  const removing = useAction(async () => {
    await water.removeEntry(entry.id);
    onRemoved(entry.id);
    showToast({ message: t('entries.removed', { amount }), undo: () => water.addEntry(entry) });
  });

  return (
    <ListRow
      title={amount}
      value={time}
      action={
        <IconButton
          icon={Trash2}
          variant="plain"
          label={[t('entries.remove', { amount }), time].filter(Boolean).join(', ')}
          onPress={removing.run}
        />
      }
    />
  );
}

export function EntryList({ entries }: { entries: WaterEntry[] }) {
  const { t } = useTranslation('water');
  const [removedId, setRemovedId] = useState<string>();
  // The next row's button moves under the finger.
  useDoubleTapGuard(removedId);

  if (entries.length === 0) {
    return (
      <Text variant="secondary" color="secondary" align="center">
        {t('entries.empty')}
      </Text>
    );
  }
  return (
    <ListGroup title={t('entries.title')}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onRemoved={setRemovedId} />
      ))}
    </ListGroup>
  );
}
