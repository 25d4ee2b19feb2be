import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GroupListScreen } from '../screens/groups/GroupListScreen';
import { CompletionScreen } from '../screens/completion/CompletionScreen';
import { HandOverScreen } from '../screens/completion/HandOverScreen';
import { CreateGroupScreen } from '../screens/createGroup/CreateGroupScreen';
import { GroupScreen } from '../screens/group/GroupScreen';
import { InviteScreen } from '../screens/group/InviteScreen';
import { MembersScreen } from '../screens/group/MembersScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { EnterCodeScreen } from '../screens/join/EnterCodeScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { JuzScreen } from '../screens/juz/JuzScreen';
import { STACK_OPTIONS } from './navigationOptions';

export const GroupsStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: { GroupList: GroupListScreen },
});

export const GROUP_SCREENS = {
  CreateGroup: CreateGroupScreen,
  EnterCode: EnterCodeScreen,
  Join: { screen: JoinScreen, linking: 'join/:inviteCode' },
  Group: { screen: GroupScreen, linking: 'groups/:groupId' },
  Juz: JuzScreen,
  Invite: InviteScreen,
  Members: MembersScreen,
  Completion: { screen: CompletionScreen, linking: 'groups/:groupId/completion' },
  HandOver: HandOverScreen,
  Inbox: { screen: InboxScreen, linking: 'inbox' },
};
