import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';

interface DeleteButtonProps {
  name: string;
  isOverPhoto?: boolean;
  onDelete: () => Promise<{ undo: () => unknown }>;
  onDeleted?: () => void;
}

/** A header button that deletes without confirmation and offers Undo in a toast. */
export function DeleteButton({ name, isOverPhoto, onDelete, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation(['common', 'today']);
  const remove = useAction(async () => {
    const { undo } = await onDelete();
    showToast({ message: t('today:deleted', { name }), undo });
    onDeleted?.();
  });
  const appearance = isOverPhoto ? ({ variant: 'glass' } as const) : ({ color: 'danger' } as const);
  return <IconButton icon={Trash} label={t('delete')} {...appearance} onPress={remove.run} />;
}
