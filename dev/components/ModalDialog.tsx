import { type ComponentProps, useLayoutEffect, useRef } from 'react';

/** A `<dialog>` that is open above everything else in its document for as long as it is mounted. */
export function ModalDialog(props: ComponentProps<'dialog'>) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.focus();
    return () => dialog?.close();
  }, []);

  return <dialog ref={dialogRef} tabIndex={-1} {...props} />;
}
