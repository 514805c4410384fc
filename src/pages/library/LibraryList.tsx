import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LibraryRow } from './LibraryRow';
import type { CargoItem } from '../../entities/cargo';
import { spacing } from '../../shared/theme';
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  screenStyles,
  TextField,
} from '../../shared/ui';

const searchStyle = { ...screenStyles.listContent, paddingBottom: spacing.sm };
const listStyle = { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE };

type Props = {
  items: CargoItem[];
  isAddable: boolean;
  onPressItem: (item: CargoItem) => void;
  onOpenMenu: (item: CargoItem) => void;
};

/** The library's items, newest first, under a search field. */
export function LibraryList({ items, isAddable, onPressItem, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = items.filter((item) => item.name.toLowerCase().includes(searchText)).reverse();
  return (
    <>
      <View style={searchStyle}>
        <TextField
          isLabelHidden
          icon={Search}
          label={t('cargo.library.search')}
          placeholder={t('cargo.library.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('cargo.library.noMatchTitle')}
            message={t('cargo.library.noMatchMessage', { query: query.trim() })}
          >
            <Button
              variant="secondary"
              label={t('cargo.library.clearSearch')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <LibraryRow
            item={item}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isAddable={isAddable}
            onPress={() => onPressItem(item)}
            onOpenMenu={() => onOpenMenu(item)}
          />
        )}
      />
    </>
  );
}
