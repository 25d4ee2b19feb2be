import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { LazyMount } from '../../components/atoms/LazyMount';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { GroupMenuSheets } from './GroupMenuSheets';

export function GroupMenu(props: GroupWithUnits): ReactElement {
  const { t } = useTranslation('groupTools');
  const menu = useDisclosure();
  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu')} onPress={menu.open} />
      <LazyMount isNeeded={menu.isOpen}>
        <GroupMenuSheets {...props} menu={menu} />
      </LazyMount>
    </>
  );
}
