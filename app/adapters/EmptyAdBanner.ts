/** The app links no ad network, so the ad slot takes no height. */
export function EmptyAdBanner(): null {
  return null;
}
