import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { SWATCHES } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { useSpreadsheetExport } from '../hooks/useSpreadsheetExport';
import { useSpreadsheetPicker } from '../hooks/useSpreadsheetPicker';

export function SpreadsheetSection(): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const { isExporting, startExport } = useSpreadsheetExport();
  const pickSpreadsheet = useSpreadsheetPicker(pickedDocument =>
    navigation.navigate('SpreadsheetImport', pickedDocument),
  );
  return (
    <ListSection
      title="Spreadsheets"
      footer="Tuckaway never uploads your items or photos. A file goes only where you send it."
      separatorInset="icon"
    >
      <ListRow
        title="Import a spreadsheet"
        value="CSV"
        leading={
          <IconTile icon="table-arrow-left" colorHex={SWATCHES.green.light} />
        }
        hasChevron
        isDisabled={isExporting}
        onPress={pickSpreadsheet}
      />
      <ListRow
        title="Export a spreadsheet"
        value="CSV"
        leading={
          <IconTile icon="table-arrow-right" colorHex={SWATCHES.green.light} />
        }
        trailing={
          isExporting && <ActivityIndicator aria-hidden color={colors.text} />
        }
        hasChevron={!isExporting}
        isDisabled={isExporting}
        onPress={startExport}
      />
    </ListSection>
  );
}
