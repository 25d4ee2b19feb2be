import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { LazyMount } from '../../components/atoms/LazyMount';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';

type Props = { partName: string; children: (menu: Disclosure) => ReactNode };

/** The button for a part's menu. `children` renders the sheets, once the button has been pressed. */
export function PartMenuButton({ partName, children }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon={Ellipsis}
        fill="track"
        label={t('partMenu', { part: partName })}
        onPress={menu.open}
      />
      <LazyMount isNeeded={menu.isOpen}>{children(menu)}</LazyMount>
    </>
  );
}
