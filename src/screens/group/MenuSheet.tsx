import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { Sheet, type SheetProps } from '../../components/organisms/Sheet';

export type MenuItem = Pick<ListRowProps, 'title' | 'icon' | 'isDestructive'> & {
  onPress: () => void;
};

/** An entry that is false or null is left out. */
export type MenuSection = (MenuItem | false | null)[];

/** Actions in a sheet, which closes before the chosen one runs. */
export function MenuSheet({
  sections,
  ...sheetProps
}: SheetProps & { sections: MenuSection[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {sections
        .map(section => section.filter(item => !!item))
        .filter(items => items.length > 0)
        .map(items => (
          <ListSection key={items[0]?.title}>
            {items.map(item => (
              <ListRow
                key={item.title}
                {...item}
                trailing={null}
                onPress={() => {
                  sheetProps.onClose();
                  item.onPress();
                }}
              />
            ))}
          </ListSection>
        ))}
    </Sheet>
  );
}
