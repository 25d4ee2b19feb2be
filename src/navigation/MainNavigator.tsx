import {
  createNavigationContainerRef,
  createStaticNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MainStack } from './mainRoutes';
import { useContainerProps } from './navigationOptions';
import { useCompletionRedirect } from './useCompletionRedirect';
import { usePendingLink } from './usePendingLink';

const Navigation = createStaticNavigation(MainStack);
const navigationRef = createNavigationContainerRef<ParamListBase>();

function Redirects(): null {
  usePendingLink(navigationRef);
  useCompletionRedirect(navigationRef);
  return null;
}

export function MainNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <>
      {/* Links go through the pending link store, so that they also work while signed out. */}
      <Navigation
        {...useContainerProps()}
        ref={navigationRef}
        linking={{ enabled: false, prefixes: [] }}
        onReady={() => setIsReady(true)}
      />
      {isReady && <Redirects />}
    </>
  );
}
