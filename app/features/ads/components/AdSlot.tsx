import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useIsTabBarHidden } from '@app/components/TabBarVisibility';
import { useServices } from '@app/services/ServicesContext';

/** Takes no height while offline, without the tab bar, or after a failed ad until the connection changes. */
function AdSlot(): ReactElement | null {
  const { AdBanner, networkMonitor } = useServices();
  const isTabBarHidden = useIsTabBarHidden();
  const [canShowAd, setCanShowAd] = useState(false);
  useEffect(
    () => networkMonitor.onConnectivityChange(setCanShowAd),
    [networkMonitor],
  );
  return canShowAd && !isTabBarHidden ? (
    <AdBanner onError={() => setCanShowAd(false)} />
  ) : null;
}

/** A screen `layout` that puts the ad slot between the screen and the tab bar. */
export function renderWithAdSlot({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <AdSlot />
    </>
  );
}
