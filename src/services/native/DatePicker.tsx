import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../device';

export function DatePicker(props: DatePickerProps): ReactElement | null {
  // Each mounted picker removes the event listeners of all pickers when it renders, so a closed
  // one must not stay mounted.
  if (!props.isOpen) return null;

  return (
    <NativeDatePicker
      modal
      open
      mode={props.mode}
      date={props.value}
      minimumDate={props.minimumDate}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      locale={props.language}
      theme={props.colorScheme}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
