import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ListRow } from '../molecules/ListRow';
import type { OptionListProps } from '../molecules/OptionList';
import { ChoiceSheet } from './ChoiceSheet';

type Props<Value> = Omit<OptionListProps<Value>, 'label'> & { title: string; icon?: LucideIcon };

/** A row that shows the chosen option and opens the others in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  ...choice
}: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  const chosen = choice.options.find(option => option.value === choice.value);
  return (
    <>
      <ListRow icon={icon} title={choice.title} subtitle={chosen?.title} onPress={sheet.open} />
      <ChoiceSheet {...choice} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
