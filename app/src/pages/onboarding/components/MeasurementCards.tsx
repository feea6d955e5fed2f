import { unitSystems, type UnitSystem } from '@mesura/core/units';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { Hint } from './Hint';

interface MeasurementCardsProps {
  units: UnitSystem;
  unitLabels: Record<UnitSystem, string>;
  onChangeUnits: (units: UnitSystem) => void;
  /** User-facing text that explains why the measurement is needed. */
  reason: string;
  children: ReactNode;
}

export function MeasurementCards({
  units,
  unitLabels,
  onChangeUnits,
  reason,
  children,
}: MeasurementCardsProps) {
  const { t } = useTranslation(['onboarding', 'settings']);
  return (
    <>
      <Card gap={space.md} style={styles.fieldCard}>
        <Segmented
          label={t('settings:units.title')}
          options={unitSystems.map((value) => ({ value, label: unitLabels[value] }))}
          value={units}
          onChange={onChangeUnits}
          style={styles.unitSelector}
        />
        {children}
        <Hint icon={MoveHorizontal} text={t('rulerHint')} />
      </Card>
      <Card gap={space.md} style={styles.reasonCard}>
        <IconTile icon={ShieldCheck} />
        <View style={layout.fill}>
          <Text weight="semibold">{t('whyWeAsk')}</Text>
          <Text variant="secondary" color="secondary">
            {reason}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fieldCard: { flexGrow: 1, justifyContent: 'space-around' },
  unitSelector: { alignSelf: 'center', minWidth: 160 },
  reasonCard: { flexDirection: 'row', alignItems: 'center' },
});
