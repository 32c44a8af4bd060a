export { ItemsScreen } from './screens/ItemsScreen';
export { SpaceDetailScreen } from './screens/SpaceDetailScreen';
