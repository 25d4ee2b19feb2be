import type { StaticParamList } from '@react-navigation/native';
import type { AuthStack } from './AuthNavigator';
import type { MainStack } from './mainRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends StaticParamList<typeof AuthStack>, StaticParamList<typeof MainStack> {}
  }
}
