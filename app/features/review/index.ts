export { ReviewScreen } from './screens/ReviewScreen';
export { SpaceReviewScreen } from './screens/SpaceReviewScreen';
