import { searchScopes, type SearchScope } from '@mesura/core/diary/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { layout } from '@/styles/layout';

interface ScopeChipsProps {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

export const ScopeChips = memo(function ScopeChips({ scope, onChange }: ScopeChipsProps) {
  const { t } = useTranslation('search');
  return (
    <View role="radiogroup" aria-label={t('scopeLabel')} style={layout.wrap}>
      {searchScopes.map((option) => (
        <Chip
          key={option}
          label={t(`scopes.${option}`)}
          selected={option === scope}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
});
