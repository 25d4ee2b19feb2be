import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  getStateFromPath,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingLinkStore } from '../store/pendingLinkStore';
import { MainStack } from './mainRoutes';

const LINK_CONFIG = { screens: createPathConfigForStaticNavigation(MainStack) ?? {} };

/** Opens the screen of the stored link. A path that names no screen is dropped. */
export function usePendingLink(navigation: NavigationContainerRef<ParamListBase>): void {
  const path = usePendingLinkStore(state => state.path);
  useEffect(() => {
    if (!path) return;
    usePendingLinkStore.setState({ path: null });
    // A query string would set screen parameters that the link's sender must not control.
    const state = getStateFromPath(path.replace(/[?#].*/, ''), LINK_CONFIG);
    const action = state && getActionFromState(state, LINK_CONFIG);
    if (action) navigation.dispatch(action);
  }, [path, navigation]);
}
