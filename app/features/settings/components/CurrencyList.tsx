import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ListRow } from '@app/components/ListRow';
import { Separator } from '@app/components/Separator';
import { useContentMargin } from '@app/components/useContentMargin';
import type { Currency } from '@app/domain/currency';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

function RowSeparator(): ReactElement {
  return <Separator inset={14} />;
}

type Props = {
  currencies: Currency[];
  selectedCode: string;
  onSelect(code: string): void;
};

export function CurrencyList({
  currencies,
  selectedCode,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const marginHorizontal = useContentMargin();
  return (
    <FlatList
      data={currencies}
      keyExtractor={({ code }) => code}
      renderItem={({ item: { code, name } }) => (
        <ListRow
          title={name}
          subtitle={code}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      initialNumToRender={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.group,
        { marginHorizontal, backgroundColor: colors.surface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: SPACING.sectionGap, borderRadius: RADIUS.section },
});
