import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
} from 'react-native';

import { FloatingPanel } from '@/core/components/floating-panel';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';

import { useSearch } from './search-store';

export function SearchField({ onFocus }: { readonly onFocus?: () => void }) {
  const inputRef = useRef<TextInput>(null);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < sizes.narrowWindowWidth;
  const query = useSearch((state) => state.query);
  const setQuery = useSearch((state) => state.setQuery);

  return (
    <FloatingPanel style={styles.panel}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        <Icon name="search" color="textSecondary" />
        <TextField
          ref={inputRef}
          aria-label={t('searchPlaceholder')}
          placeholder={t(
            isNarrow ? 'searchPlaceholderShort' : 'searchPlaceholderLong'
          )}
          returnKeyType="search"
          autoCapitalize="none"
          numberOfLines={1}
          maxFontSizeMultiplier={compactFontScale}
          value={query}
          onChangeText={setQuery}
          onFocus={onFocus}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="failCircle"
            color="textSecondary"
            label={t('searchClear')}
            onPress={() => setQuery('')}
          />
        )}
      </Pressable>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: {
    height: sizes.searchBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.xs,
  },
  input: { flex: 1, minWidth: 0 },
});
