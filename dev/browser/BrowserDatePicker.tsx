import type { FormEvent, ReactElement } from 'react';

import type { DatePickerProps } from '../../src/platform/types';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** The browser's date input in a modal dialog, styled by `public/phone.css`. */
export function BrowserDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  function submitDate(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onConfirm(String(new FormData(event.currentTarget).get('date')));
  }

  return (
    <dialog
      ref={openDialog}
      className="date-picker"
      lang={language}
      style={{ colorScheme }}
      onCancel={onCancel}
    >
      <form onSubmit={submitDate}>
        <input
          type="date"
          name="date"
          required
          defaultValue={initialDate}
          min={minimumDate}
          max={maximumDate}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
