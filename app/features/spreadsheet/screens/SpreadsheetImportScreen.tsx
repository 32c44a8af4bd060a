import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HeaderButton } from '@app/components/HeaderButton';
import { ScreenHeader } from '@app/components/ScreenHeader';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useLoadImportSourceQuery } from '@app/redux/endpoints/spreadsheets';
import { useTheme } from '@app/theme/ThemeProvider';

import { FileErrorState } from '../components/FileErrorState';
import { ImportPreview } from '../components/ImportPreview';
import { usePlanCommit } from '../hooks/usePlanCommit';
import { useSpreadsheetPicker } from '../hooks/useSpreadsheetPicker';

export function SpreadsheetImportScreen({
  navigation,
  route,
}: RootScreenProps<'SpreadsheetImport'>): ReactElement {
  const { colors } = useTheme();
  const { currentData: result, isError } = useLoadImportSourceQuery(
    route.params,
  );
  const { isCommitting, commitPlan } = usePlanCommit();
  const pickSpreadsheet = useSpreadsheetPicker(navigation.setParams);

  function renderContent(): ReactElement {
    if (result && 'source' in result) {
      return (
        <ImportPreview
          fileName={route.params.fileName}
          source={result.source}
          isCommitting={isCommitting}
          onImport={commitPlan}
        />
      );
    }
    if (result || isError) {
      return (
        <FileErrorState
          fileError={result?.fileError}
          onPickFile={pickSpreadsheet}
        />
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Reading your file"
        style={styles.spinner}
      >
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </View>
    );
  }

  return (
    <>
      <ScreenHeader
        title="Import"
        left={
          <HeaderButton
            label="Cancel"
            isDisabled={isCommitting}
            onPress={navigation.goBack}
          />
        }
      />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1, justifyContent: 'center' },
});
