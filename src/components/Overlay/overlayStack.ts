import type { ReactNode } from 'react';

export interface Overlay {
  id: number;
  content: ReactNode;
  /** Settles the promise of `showOverlay`. */
  onUnmount: () => void;
}

export type CloseOverlay<Result> = (result?: Result) => void;

let overlays: readonly Overlay[] = [];
let nextId = 0;
const listeners = new Set<() => void>();

function setOverlays(nextOverlays: readonly Overlay[]): void {
  overlays = nextOverlays;
  for (const listener of listeners) listener();
}

export const getOverlays = () => overlays;

export function subscribeToOverlays(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    setOverlays([]);
  };
}

/**
 * Shows a sheet, dialog or viewer above all others. Resolves with the value passed to `close`, or
 * undefined if dismissed, after the overlay has unmounted: a toast shown earlier would go with it.
 */
export function showOverlay<Result>(
  render: (close: CloseOverlay<Result>) => ReactNode,
): Promise<Result | undefined> {
  return new Promise(resolve => {
    const id = nextId++;
    let closeResult: Result | undefined;
    const content = render(result => {
      closeResult = result;
      setOverlays(overlays.filter(overlay => overlay.id !== id));
    });
    setOverlays([
      ...overlays,
      { id, content, onUnmount: () => resolve(closeResult) },
    ]);
  });
}
