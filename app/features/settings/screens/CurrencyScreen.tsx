import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SearchField } from '@app/components/SearchField';
import { SectionFrame } from '@app/components/SectionFrame';
import { useContentMargin } from '@app/components/useContentMargin';
import { searchCurrencies } from '@app/domain/currency';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { useSettings } from '@app/hooks/useSettings';
import type { SettingsScreenProps } from '@app/navigation/routeTypes';
import { useServices } from '@app/services/ServicesContext';

import { CurrencyList } from '../components/CurrencyList';

export function CurrencyScreen({
  navigation,
}: SettingsScreenProps<'Currency'>): ReactElement {
  const { regionCurrencyCode } = useServices().appInfo;
  const { currencyCode } = useSettings();
  const saveSettings = useSaveSettings();
  const paddingHorizontal = useContentMargin();
  // A snapshot, so that a selection does not reorder the list while the screen closes.
  const [initialCode] = useState(currencyCode);
  const [searchText, setSearchText] = useState('');
  const currencies = searchCurrencies(
    searchText,
    initialCode,
    regionCurrencyCode,
  );

  function selectCurrency(code: string): void {
    saveSettings({ currencyCode: code });
    navigation.popTo('Settings');
  }

  return (
    <>
      <View style={[styles.search, { paddingHorizontal }]}>
        <SectionFrame footer="Only the symbol changes. Prices aren’t converted.">
          <SearchField
            label="Search currencies"
            value={searchText}
            onChangeText={setSearchText}
          />
        </SectionFrame>
      </View>
      {currencies.length > 0 ? (
        <CurrencyList
          key={searchText}
          currencies={currencies}
          selectedCode={currencyCode}
          onSelect={selectCurrency}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconCircle icon="magnify" />}
            title="No currency found"
            message="Try its name or its three-letter code, like euro or EUR."
            action={{
              label: 'Show all currencies',
              onPress: () => setSearchText(''),
            }}
          />
        </ScreenScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 2, paddingBottom: 12 },
});
