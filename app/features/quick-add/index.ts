export { UnnamedPhotosNotice } from './components/UnnamedPhotosNotice';

// Not implemented yet: this export reserves the route.
export function QuickAddScreen(): null {
  return null;
}
