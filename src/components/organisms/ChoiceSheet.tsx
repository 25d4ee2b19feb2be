import type { ReactElement } from 'react';
import { OptionList, type OptionListProps } from '../molecules/OptionList';
import { Sheet, type SheetProps } from './Sheet';

type Props<Value> = SheetProps & Omit<OptionListProps<Value>, 'label'>;

/** A single choice in a sheet, which closes once the user has chosen. */
export function ChoiceSheet<Value extends string | number>(props: Props<Value>): ReactElement {
  const { options, value, onChange, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps}>
      <OptionList
        label={props.title}
        options={options}
        value={value}
        onChange={nextValue => {
          onChange(nextValue);
          props.onClose();
        }}
      />
    </Sheet>
  );
}
