import { getDefaultVolumeUnit } from '@mesura/core/water/settings';
import {
  VOLUME_UNITS,
  volumeUnits,
  WATER_AMOUNT_ML_RANGE,
  WATER_GOAL_ML_RANGE,
  type VolumeUnit,
} from '@mesura/core/water/volume';
import GlassWater from 'lucide-react-native/icons/glass-water';
import RulerIcon from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SelectRow } from '@/components/SelectRow';
import { useProfile } from '@/features/profile/useProfile';
import { WaterVisibilityRow } from '@/features/water/components/WaterVisibilityRow';
import { useWaterSettings } from '@/features/water/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { VolumeSheet } from './VolumeSheet';

const VOLUME_SETTINGS = {
  goalMl: { icon: Target, mlRange: WATER_GOAL_ML_RANGE },
  glassMl: { icon: GlassWater, mlRange: WATER_AMOUNT_ML_RANGE },
};

function VolumeRow({ name }: { name: keyof typeof VOLUME_SETTINGS }) {
  const { t } = useTranslation('water');
  const format = useFormat();
  const { water } = useRuntime();
  const settings = useWaterSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, mlRange } = VOLUME_SETTINGS[name];
  return (
    <>
      <ListRow
        icon={icon}
        title={t(`${name}.title`)}
        value={format.volume(settings[name], settings.unit)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VolumeSheet
          title={t(`${name}.title`)}
          hint={t(`${name}.hint`)}
          initialMl={settings[name]}
          mlRange={mlRange}
          onSave={(ml) => water.updateSettings({ [name]: ml })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function SettingsGroup() {
  const { t } = useTranslation('water');
  const { water } = useRuntime();
  const { unit } = useWaterSettings();
  const defaultUnit = getDefaultVolumeUnit(useProfile().units);
  // Null keeps the unit following the unit system in Settings.
  const saveUnit = (selected: VolumeUnit) =>
    water.updateSettings({ unit: selected === defaultUnit ? null : selected });

  return (
    <ListGroup>
      <VolumeRow name="goalMl" />
      <VolumeRow name="glassMl" />
      <SelectRow
        title={t('unit')}
        icon={RulerIcon}
        options={volumeUnits.map((value) => ({
          value,
          label: VOLUME_UNITS[value].symbol,
          description: t(`unitNames.${value}`),
        }))}
        value={unit}
        onChange={saveUnit}
      />
      <WaterVisibilityRow />
    </ListGroup>
  );
}
