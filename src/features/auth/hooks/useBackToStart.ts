import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Opens the first screen afresh, so that nothing is left open of what the last user could see. */
export function useBackToStart(): () => void {
  const navigation = useRootNavigation();
  return () => {
    const { routes, routeNames } = navigation.getState();
    // Where signing in has changed the set of screens, they have started afresh already.
    if (routes.length > 1 && routeNames[0]) navigation.reset({ routes: [{ name: routeNames[0] }] });
  };
}
