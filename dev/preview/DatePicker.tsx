import dayjs from 'dayjs';
import { useRef, type ReactElement } from 'react';
import { Button } from '../../src/components/atoms/Button';
import { Sheet } from '../../src/components/organisms/Sheet';
import { toLocalDate, toLocalNoon } from '../../src/features/dates/calendarDate';
import type { DatePickerProps } from '../../src/services/device';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, title } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmInput(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    props.onConfirm(
      mode === 'date' ? toLocalNoon(input.value) : new Date(`${toLocalDate(value)}T${input.value}`),
    );
  }

  return (
    <Sheet title={title} isOpen={props.isOpen} onClose={props.onCancel}>
      <input
        ref={inputRef}
        required
        aria-label={title}
        type={mode}
        min={minimumDate && toLocalDate(minimumDate)}
        defaultValue={mode === 'date' ? toLocalDate(value) : dayjs(value).format('HH:mm')}
        style={{
          font: '20px system-ui',
          padding: 16,
          border: 0,
          borderRadius: 18,
          colorScheme: props.colorScheme,
        }}
      />
      <Button label={props.confirmLabel} onPress={confirmInput} />
    </Sheet>
  );
}
