import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineLabel } from '../components/OfflineLabel';
import { SearchField } from '../components/SearchField';
import { isSearchable } from '../domain/pubs/search';
import { useIsOnline } from '../hooks/useIsOnline';
import { PubSearchResults, type SearchResultOptions } from './PubSearchResults';

interface PubSearchProps extends SearchResultOptions {
  placeholder?: string;
  autoFocus?: boolean;
  /** Fills the space under the field until the query is long enough. */
  children?: ReactNode;
}

/** Every pub that it lists is cached, so a stop or a drink can refer to it. */
export function PubSearch({
  placeholder = 'Search pubs',
  autoFocus = true,
  children,
  ...resultOptions
}: PubSearchProps) {
  const isOnline = useIsOnline();
  const [input, setInput] = useState({ text: '', isSubmitted: false });

  return (
    <View style={styles.fill}>
      <SearchField
        value={input.text}
        placeholder={placeholder}
        autoFocus={autoFocus}
        onChangeText={text => setInput({ text, isSubmitted: false })}
        onSubmit={() => setInput({ ...input, isSubmitted: true })}
      />
      {!isOnline && <OfflineLabel />}
      {isSearchable(input.text) ? (
        <PubSearchResults
          query={input.text.trim()}
          isSubmitted={input.isSubmitted}
          {...resultOptions}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
