export { useDraftRestore } from './hooks/useDraftRestore';
export { ItemEditorScreen } from './screens/ItemEditorScreen';
