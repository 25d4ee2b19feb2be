import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '../screens/home/HomeScreen';
import { STACK_OPTIONS } from './navigationOptions';

export const HomeStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: { Home: HomeScreen },
});
