import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MoreScreen } from '../screens/more/MoreScreen';
import { STACK_OPTIONS } from './navigationOptions';

export const MoreStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: { More: MoreScreen },
});
