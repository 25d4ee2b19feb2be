import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/molecules/QueryView';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import { findHeldSection, listHeldSections } from '../../features/jawshan/heldSections';
import { useMyGroups, useMyUnits } from '../../hooks/useGroups';
import { useJawshanPreviews } from '../../hooks/useJawshan';
import { ProgressHero } from './ProgressHero';
import { SectionRow } from './SectionRow';

export function JawshanScreen(): ReactElement {
  const { t } = useTranslation('jawshan');
  const navigation = useNavigation();
  const query = useJawshanPreviews();
  const heldSections = listHeldSections(useMyGroups().data ?? [], useMyUnits().data ?? []);
  const openSection = (section: number): void => navigation.navigate('JawshanSection', { section });

  return (
    <Screen header={{ title: t('title') }} hasOwnScroll>
      <ItemList
        data={query.data ?? []}
        ListHeaderComponent={<ProgressHero onOpen={openSection} />}
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[68, 68, 68]}>
            {() => null}
          </QueryView>
        }
        renderItem={({ item, index }) => (
          <SectionRow
            section={index + 1}
            preview={item}
            groupTitle={findHeldSection(heldSections, index + 1)?.group.title}
            onOpen={openSection}
          />
        )}
      />
    </Screen>
  );
}
