export { ItemDetailScreen } from './screens/ItemDetailScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
