import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a group in place of the screens above the tabs. */
export function useOpenGroup(): (groupId: string) => void {
  const navigation = useNavigation();
  return groupId => {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Group', { groupId });
  };
}
