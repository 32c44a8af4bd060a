export { UnnamedPhotosNotice } from './components/UnnamedPhotosNotice';
export { QuickAddScreen } from './screens/QuickAddScreen';
