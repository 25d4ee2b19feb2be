import { JawshanScreen } from '../screens/jawshan/JawshanScreen';
import { JawshanSectionScreen } from '../screens/jawshan/JawshanSectionScreen';

export const JAWSHAN_SCREENS = {
  Jawshan: { screen: JawshanScreen, linking: 'jawshan' },
  JawshanSection: JawshanSectionScreen,
};
