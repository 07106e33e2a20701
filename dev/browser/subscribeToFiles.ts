/** Calls `listener` with each file that is dropped or pasted anywhere in the document. */
export function subscribeToFiles(listener: (file: File) => unknown): void {
  function handleTransfer(event: Event, transfer: DataTransfer | null) {
    if (!transfer?.files.length) return;
    event.preventDefault();
    for (const file of Array.from(transfer.files)) listener(file);
  }

  document.addEventListener('dragover', event => event.preventDefault());
  document.addEventListener('drop', event =>
    handleTransfer(event, event.dataTransfer),
  );
  document.addEventListener('paste', event =>
    handleTransfer(event, event.clipboardData),
  );
}
