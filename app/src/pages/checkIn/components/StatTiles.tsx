import type { CheckInReport } from '@mesura/core/checkIn/report';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Picture, type PictureName } from '@/components/Picture';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { ExpenditureSheet } from './ExpenditureSheet';

interface StatTileProps {
  picture: PictureName;
  label: string;
  value: string;
  onPress?: () => void;
}

function StatTile({ picture, label, value, onPress }: StatTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible padding={10} gap={2} onPress={onPress} style={!isLargeText && layout.fill}>
      <View style={layout.spread}>
        <Picture name={picture} size={22} />
        {onPress && <Icon icon={Info} size={14} color="outline" />}
      </View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </Card>
  );
}

export function StatTiles({
  report: { averages, fastDayCount, suggestion },
}: {
  report: CheckInReport;
}) {
  const { t } = useTranslation(['checkIn', 'common']);
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={{ flexDirection: isLargeText ? 'column' : 'row', gap: space.sm }}>
      <StatTile
        picture="drumstick"
        label={t('common:macros.proteinG')}
        value={
          averages
            ? t('stats.proteinPerDay', { grams: format.grams(averages.eaten.proteinG) })
            : t('stats.unknown')
        }
      />
      <StatTile
        picture="hourglass"
        label={t('stats.fasts')}
        value={t('stats.fastDays', { count: fastDayCount })}
      />
      <StatTile
        picture="fire"
        label={t('stats.expenditure')}
        value={
          suggestion.isReady
            ? t('stats.about', { kcal: format.number(suggestion.expenditure.kcal) })
            : t('stats.unknown')
        }
        onPress={suggestion.isReady ? () => setIsSheetOpen(true) : undefined}
      />
      {suggestion.isReady && (
        <ExpenditureSheet
          suggestion={suggestion}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
