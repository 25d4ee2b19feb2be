import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioMark } from '../atoms/RadioMark';
import { ListRow, type ListRowProps } from './ListRow';
import { ListSection } from './ListSection';

export type Option<Value> = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & { value: Value };

export type OptionListProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A single choice among options that need a line each. */
export function OptionList<Value extends string | number>(
  props: OptionListProps<Value>,
): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <ListSection>
        {props.options.map(({ value, ...rowProps }) => {
          const isSelected = value === props.value;
          return (
            <ListRow
              key={value}
              {...rowProps}
              role="radio"
              aria-checked={isSelected}
              onPress={() => props.onChange(value)}
              trailing={<RadioMark isChecked={isSelected} />}
            />
          );
        })}
      </ListSection>
    </View>
  );
}
