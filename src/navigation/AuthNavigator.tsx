import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RequestCodeScreen } from '../screens/auth/RequestCodeScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { TourScreen } from '../screens/tour/TourScreen';
import { STACK_OPTIONS, useContainerProps } from './navigationOptions';

export const AuthStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: {
    Welcome: WelcomeScreen,
    Tour: TourScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    RequestCode: RequestCodeScreen,
    VerifyCode: VerifyCodeScreen,
    ResetPassword: ResetPasswordScreen,
  },
});

const Navigation = createStaticNavigation(AuthStack);

export function AuthNavigator(): ReactElement {
  return <Navigation {...useContainerProps()} />;
}
