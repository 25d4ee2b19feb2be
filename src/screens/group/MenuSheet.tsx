import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../../components/organisms/Sheet';
import { MenuList, type MenuSection } from './MenuList';

/** Actions in a sheet, which closes before the chosen one runs. */
export function MenuSheet({
  sections,
  ...sheetProps
}: SheetProps & { sections: MenuSection[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <MenuList sections={sections} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
