export { ImportSpreadsheetButton } from './components/ImportSpreadsheetButton';
export { SpreadsheetSection } from './components/SpreadsheetSection';
export { SpreadsheetImportScreen } from './screens/SpreadsheetImportScreen';
