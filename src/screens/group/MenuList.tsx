import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';

type MenuItem = Pick<ListRowProps, 'title' | 'icon' | 'isDestructive'> & {
  /** For an action that opens a system sheet, which iOS dismisses together with the sheet below it. */
  keepsMenuOpen?: boolean;
  onPress: () => void;
};
/** An entry that is false or null is left out. */
export type MenuSection = (MenuItem | false | null)[];

type Props = { sections: MenuSection[]; onClose?: () => void };

/** Rows of actions, with chevrons outside a sheet. `onClose` closes the surrounding sheet before the chosen action runs. */
export function MenuList({ sections, onClose }: Props): ReactElement[] {
  return sections
    .map(section => section.filter(item => !!item))
    .filter(items => items.length > 0)
    .map(items => (
      <ListSection key={items[0]?.title}>
        {items.map(({ keepsMenuOpen, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            trailing={onClose ? null : undefined}
            onPress={() => {
              if (!keepsMenuOpen) onClose?.();
              item.onPress();
            }}
          />
        ))}
      </ListSection>
    ));
}
