import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { HeaderButton } from '@app/components/HeaderButton';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { useAnnouncement } from '@app/components/useAnnouncement';
import { useContentMargin } from '@app/components/useContentMargin';
import { formatCount } from '@app/domain/formatting';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

import type { ItemListQuery } from '../hooks/useItemList';

type Props = { query: ItemListQuery };

type HeaderParts = { title: string; left: ReactElement; right: ReactElement };

function useHeaderParts({
  list,
  selection,
  selectedIds,
}: ItemListQuery): HeaderParts {
  const matchingIds = list?.matchingIds ?? [];
  const isAllSelected =
    selectedIds.length > 0 && selectedIds.length === matchingIds.length;
  const title = `${formatCount(selectedIds.length)} selected`;
  useAnnouncement(title);
  return {
    title,
    left: (
      <HeaderButton
        label={isAllSelected ? 'Deselect all' : 'Select all'}
        isDisabled={matchingIds.length === 0}
        onPress={() => selection.selectItems(isAllSelected ? [] : matchingIds)}
      />
    ),
    right: (
      <HeaderButton label="Done" isPrimary onPress={selection.endSelection} />
    ),
  };
}

/** For a pushed screen, which has the native header. */
export function StackSelectionHeader({ query }: Props): ReactElement {
  const headerParts = useHeaderParts(query);
  return <ScreenHeader {...headerParts} />;
}

/** For a tab root, which draws its own header. */
export function TabSelectionHeader({ query }: Props): ReactElement {
  const { title, left, right } = useHeaderParts(query);
  const paddingHorizontal = useContentMargin();
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      {left}
      <AppText
        role="heading"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the large title, so rows stay in place during a long press.
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60 },
  title: { flex: 1, textAlign: 'center' },
  // As wide as "Select all", which centers the title.
  right: { alignItems: 'flex-end', minWidth: 76 },
});
