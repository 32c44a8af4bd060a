export { SpaceEditorScreen } from './screens/SpaceEditorScreen';
export { SpacesScreen } from './screens/SpacesScreen';
