import type { ReactElement } from 'react';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Screen } from '../../components/organisms/Screen';

/** The outline of Home, shown while the account loads. */
export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Skeleton heights={[72, 168, 96, 96]} />
    </Screen>
  );
}
