export { SpaceDetailScreen } from './screens/SpaceDetailScreen';

// Not implemented yet: this export reserves the route.
export function ItemsScreen(): null {
  return null;
}
