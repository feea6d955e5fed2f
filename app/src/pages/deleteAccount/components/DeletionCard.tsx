import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface DeletionCardProps {
  scope: 'account' | 'phone';
  icon: LucideIcon;
  description: string;
  /** Runs after the user has confirmed. */
  onDelete: () => Promise<void>;
  children?: ReactNode;
}

export function DeletionCard({ scope, icon, description, onDelete, children }: DeletionCardProps) {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const deletion = useAction(onDelete, t('deletion.wipeFailed'));

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t(`deletion.${scope}.confirmTitle`),
      message: t(`deletion.${scope}.confirmMessage`),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  return (
    <Card gap={space.md}>
      <View style={[layout.row, { gap: space.md }]}>
        <IconTile icon={icon} tone="danger" />
        <Text role="heading" variant="heading" style={layout.fill}>
          {t(`deletion.${scope}.title`)}
        </Text>
      </View>
      <Text variant="secondary" color="secondary">
        {description}
      </Text>
      {children}
      <Button
        variant="danger"
        size="medium"
        label={t(`deletion.${scope}.label`)}
        busy={deletion.busy}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
