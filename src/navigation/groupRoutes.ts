import { CompletionScreen } from '../screens/completion/CompletionScreen';
import { HandOverScreen } from '../screens/completion/HandOverScreen';
import { CreateGroupScreen } from '../screens/createGroup/CreateGroupScreen';
import { EditGroupScreen } from '../screens/createGroup/EditGroupScreen';
import { NextRoundScreen } from '../screens/createGroup/NextRoundScreen';
import { GroupScreen } from '../screens/group/GroupScreen';
import { InviteScreen } from '../screens/group/InviteScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { EnterCodeScreen } from '../screens/join/EnterCodeScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { JuzScreen } from '../screens/juz/JuzScreen';
import { AssignScreen } from '../screens/members/AssignScreen';
import { BehindScreen } from '../screens/members/BehindScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ShareOutScreen } from '../screens/members/ShareOutScreen';

export const GROUP_SCREENS = {
  CreateGroup: CreateGroupScreen,
  EditGroup: EditGroupScreen,
  NextRound: NextRoundScreen,
  EnterCode: EnterCodeScreen,
  Join: { screen: JoinScreen, linking: 'join/:inviteCode' },
  Group: { screen: GroupScreen, linking: 'groups/:groupId' },
  Juz: JuzScreen,
  Invite: InviteScreen,
  Members: MembersScreen,
  Assign: AssignScreen,
  ShareOut: ShareOutScreen,
  Behind: BehindScreen,
  Completion: { screen: CompletionScreen, linking: 'groups/:groupId/completion' },
  HandOver: HandOverScreen,
  Inbox: { screen: InboxScreen, linking: 'inbox' },
};
