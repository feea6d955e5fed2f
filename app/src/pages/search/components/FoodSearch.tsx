import { NAME_MAX_LENGTH, type Portion } from '@mesura/core/diary/portion';
import { searchScopes, type SearchScope } from '@mesura/core/diary/search';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type TextInput } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { layout } from '@/styles/layout';
import type { Selection } from '../hooks/useSelection';
import { SearchResults } from './SearchResults';

interface FoodSearchProps {
  header: ReactNode;
  initialQuery?: string;
  selection: Selection;
  /** Pinned to the bottom while the selection is not empty. */
  selectionBar: ReactNode;
  /** If set, pressing a result calls this instead of changing the selection. */
  onPickSingle?: (portion: Portion) => void;
}

export function FoodSearch({
  header,
  initialQuery = '',
  selection,
  selectionBar,
  onPickSingle,
}: FoodSearchProps) {
  const { t } = useTranslation('search');
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [query, setQuery] = useState(initialQuery);
  const [scope, setScope] = useState<SearchScope>('all');
  const deferredQuery = useDeferredValue(query.trim());

  function changeQuery(text: string) {
    setQuery(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function clearQuery() {
    changeQuery('');
    inputRef.current?.focus();
  }

  const searchField = (
    <Field
      ref={inputRef}
      label={t('fieldLabel')}
      placeholder={t('fieldLabel')}
      pill
      icon={Search}
      value={query}
      onChangeText={changeQuery}
      maxLength={NAME_MAX_LENGTH}
      autoFocus
      selectTextOnFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton icon={CircleX} label={t('clear')} variant="plain" onPress={clearQuery} />
        )
      }
    />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          {header}
          {searchField}
        </>
      }
      footer={selection.isEmpty ? undefined : selectionBar}
    >
      <View role="radiogroup" aria-label={t('scopeLabel')} style={layout.wrap}>
        {searchScopes.map((option) => (
          <Chip
            key={option}
            label={t(`scopes.${option}`)}
            selected={option === scope}
            onPress={() => setScope(option)}
          />
        ))}
      </View>
      <SearchResults
        query={deferredQuery}
        scope={scope}
        selection={selection}
        onPickSingle={onPickSingle}
      />
    </Screen>
  );
}
