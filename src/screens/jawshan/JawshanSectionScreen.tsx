import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Type from 'lucide-react-native/icons/type';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { setLastSection } from '../../features/jawshan/jawshanProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useJawshanSection } from '../../hooks/useJawshan';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../hooks/useServices';
import { useJawshanProgressStore } from '../../store/jawshanStore';
import { useTheme } from '../../theme/useTheme';
import { DisplaySheet } from './DisplaySheet';
import { SectionFooter } from './SectionFooter';
import { SectionText } from './SectionText';
import { useSectionName } from './useSectionName';

/** `section` is 1–100, or FINAL_PRAYER_SECTION. `groupId` is the group that opened the screen. */
type Props = StaticScreenProps<{ section: number; groupId?: string }>;

export function JawshanSectionScreen({ route }: Props): ReactElement {
  const { section, groupId } = route.params;
  const { t } = useTranslation('jawshan');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { isLargeText } = useTheme();
  const getSectionName = useSectionName();
  const query = useJawshanSection(section);
  const sheet = useDisclosure();
  useKeepAwake();

  useEffect(() => {
    // Reading for a group leaves the position of the user's own reading where it is.
    if (groupId) return;
    useJawshanProgressStore.setState(state => setLastSection(state, section, clock.now()));
  }, [section, groupId, clock]);

  return (
    // The key resets the scroll offset and the footer's state for each section.
    <Screen
      key={section}
      header={{
        title: getSectionName(section),
        subtitle: isLargeText ? undefined : t('title'),
        actions: <IconButton icon={Type} label={t('textSettings')} onPress={sheet.open} />,
      }}
      footer={
        <SectionFooter
          section={section}
          groupId={groupId}
          isTextMissing={query.isError}
          onOpen={nextSection =>
            navigation.navigate('JawshanSection', { section: nextSection, groupId })
          }
        />
      }
    >
      <QueryView query={query} skeletonHeights={[420, 160]}>
        {lines => <SectionText section={section} lines={lines} />}
      </QueryView>
      <DisplaySheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </Screen>
  );
}
