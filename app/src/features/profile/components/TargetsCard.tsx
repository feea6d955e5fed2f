import { macros, type Nutrients } from '@mesura/core/nutrition';
import type { TargetName } from '@mesura/core/targetEditing';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { getSurfaceColor, macroTones, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { DONUT_SIZE, MacroDonut } from './MacroDonut';
import { TargetSheet } from './TargetSheet';

interface TargetsCardProps {
  targets: Nutrients;
  onChange: (targets: Nutrients) => unknown;
}

export function TargetsCard({ targets, onChange }: TargetsCardProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const theme = useTheme();
  const format = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const [editedName, setEditedName] = useState<TargetName | null>(null);
  return (
    <Card padding={space.md} gap={space.lg}>
      <Touchable
        aria-label={t('targets.editLabel', {
          name: t('common:calories'),
          value: format.kcal(targets.kcal),
        })}
        onPress={() => setEditedName('kcal')}
        style={[layout.centre, styles.donut]}
      >
        <MacroDonut targets={targets} />
        <Text variant="ring">{format.number(targets.kcal)}</Text>
        <Text variant="secondary" color="secondary" maxFontSizeMultiplier={1.4}>
          {t('targets.kcalPerDay')}
        </Text>
        <View style={styles.editHint}>
          <Icon icon={Pencil} size={13} color="green" />
          <Text variant="secondary" weight="semibold" color="green" maxFontSizeMultiplier={1.4}>
            {t('common:edit')}
          </Text>
        </View>
      </Touchable>
      <View style={styles.tiles}>
        {macros.map((macro) => (
          <Touchable
            key={macro}
            aria-label={t('targets.editLabel', {
              name: t(`common:macros.${macro}`),
              value: format.grams(targets[macro]),
            })}
            onPress={() => setEditedName(macro)}
            style={[
              styles.tile,
              !isNarrowWindow && styles.equalTile,
              { backgroundColor: getSurfaceColor(theme, macroTones[macro]) },
            ]}
          >
            <Text variant="caption" weight="semibold" color={macroTones[macro]}>
              {t(`common:macros.${macro}`)}
            </Text>
            <View style={layout.spread}>
              <Text variant={isNarrowWindow ? 'heading' : 'title'}>
                {format.number(targets[macro])}
                <Text variant="secondary" color="secondary">
                  {' g'}
                </Text>
              </Text>
              {!isNarrowWindow && <Icon icon={Pencil} size={13} tone={macroTones[macro]} />}
            </View>
          </Touchable>
        ))}
      </View>
      {editedName && (
        <TargetSheet
          name={editedName}
          targets={targets}
          onSave={onChange}
          onClose={() => setEditedName(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center', width: DONUT_SIZE, height: DONUT_SIZE, marginTop: space.xs },
  editHint: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, padding: space.sm, borderRadius: radius.inset },
  // In a narrow window, "Carbohidratos" needs more than a third of the row.
  equalTile: { minWidth: '31%' },
});
