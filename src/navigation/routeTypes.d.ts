import type { StaticParamList } from '@react-navigation/native';
import type { AuthStack } from './AuthNavigator';
import type { GroupsStack } from './groupRoutes';
import type { MainStack } from './mainRoutes';
import type { MoreStack } from './moreRoutes';

declare global {
  namespace ReactNavigation {
    /** A screen of a tab's stack is reachable by its bare name only from within that stack. */
    interface RootParamList
      extends
        StaticParamList<typeof AuthStack>,
        StaticParamList<typeof MainStack>,
        StaticParamList<typeof GroupsStack>,
        StaticParamList<typeof MoreStack> {}
  }
}
