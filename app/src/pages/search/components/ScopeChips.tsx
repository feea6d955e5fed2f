import { searchScopes, type SearchScope } from '@mesura/core/diary/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';

interface ScopeChipsProps {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

export const ScopeChips = memo(function ScopeChips({ scope, onChange }: ScopeChipsProps) {
  const { t } = useTranslation('search');
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View role="radiogroup" aria-label={t('scopeLabel')} style={layout.wrap}>
      {searchScopes.map((option) => (
        <Chip
          key={option}
          dense={isNarrowWindow}
          label={t(`scopes.${option}`)}
          selected={option === scope}
          onPress={() => onChange(option)}
          style={isNarrowWindow && styles.stretched}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
