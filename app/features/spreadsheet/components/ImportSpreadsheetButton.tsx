import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import type { RootNavigation } from '@app/navigation/routeTypes';

import { useSpreadsheetPicker } from '../hooks/useSpreadsheetPicker';

export function ImportSpreadsheetButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const pickSpreadsheet = useSpreadsheetPicker(pickedDocument =>
    navigation.navigate('SpreadsheetImport', pickedDocument),
  );
  return (
    <Button
      label="Import a spreadsheet"
      variant="plain"
      onPress={pickSpreadsheet}
    />
  );
}
