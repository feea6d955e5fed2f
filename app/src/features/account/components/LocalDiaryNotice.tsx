import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function LocalDiaryNotice({ message }: { message?: string }) {
  const { t } = useTranslation('account');
  return (
    <Card padding={14} style={[layout.row, { gap: space.md }]}>
      <IconTile icon={Smartphone} />
      <View style={layout.fill}>
        <Text weight="semibold">{t('localDiary.title')}</Text>
        <Text variant="secondary" color="secondary">
          {message ?? t('localDiary.message')}
        </Text>
      </View>
    </Card>
  );
}
