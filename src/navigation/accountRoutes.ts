import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { PublicGroupScreen } from '../screens/discover/PublicGroupScreen';
import { ReportScreen } from '../screens/discover/ReportScreen';
import { BlockedUsersScreen } from '../screens/more/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/more/DeleteAccountScreen';
import { EditNameScreen } from '../screens/more/EditNameScreen';
import { FeedbackScreen } from '../screens/more/FeedbackScreen';

export const ACCOUNT_SCREENS = {
  Discover: DiscoverScreen,
  PublicGroup: PublicGroupScreen,
  Report: ReportScreen,
  EditName: EditNameScreen,
  Feedback: FeedbackScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
};
