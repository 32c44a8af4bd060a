import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useState,
} from 'react';

const IsHiddenContext = createContext(false);
const SetIsHiddenContext = createContext<(isHidden: boolean) => void>(
  () => undefined,
);

export function TabBarVisibilityProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [isHidden, setIsHidden] = useState(false);
  return (
    <SetIsHiddenContext value={setIsHidden}>
      <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
    </SetIsHiddenContext>
  );
}

export function useIsTabBarHidden(): boolean {
  return useContext(IsHiddenContext);
}

/** Hides the tab bar and the ad slot while the caller is mounted in the focused screen. */
export function useHiddenTabBar(): void {
  const setIsHidden = useContext(SetIsHiddenContext);
  useFocusEffect(
    useCallback(() => {
      setIsHidden(true);
      return () => setIsHidden(false);
    }, [setIsHidden]),
  );
}
