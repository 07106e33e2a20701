import type { ReactNode } from 'react';
import { TRANSITION_MS } from '../../theme/metrics';

export interface Overlay {
  id: number;
  content: ReactNode;
  /** False while the overlay animates out. */
  isOpen: boolean;
  /** Resolves the promise of `showOverlay`. */
  onClosed: () => void;
}

export type CloseOverlay<Result> = (result?: Result) => void;

let overlays: readonly Overlay[] = [];
let nextId = 0;
let notifyHost: (() => void) | undefined;

function setOverlays(nextOverlays: readonly Overlay[]): void {
  overlays = nextOverlays;
  notifyHost?.();
}

export const getOverlays = () => overlays;

export function subscribeToOverlays(listener: () => void): () => void {
  notifyHost = listener;
  return () => {
    notifyHost = undefined;
    for (const overlay of overlays) overlay.onClosed();
    overlays = [];
  };
}

/**
 * Shows a sheet, dialog or viewer above all others. Resolves with the value passed to `close`, or
 * with undefined if the user dismisses it.
 */
export function showOverlay<Result>(
  render: (close: CloseOverlay<Result>) => ReactNode,
): Promise<Result | undefined> {
  return new Promise(resolve => {
    const id = nextId++;
    let closeResult: Result | undefined;
    const content = render(result => {
      closeResult = result;
      setOverlays(
        overlays.map(overlay =>
          overlay.id === id ? { ...overlay, isOpen: false } : overlay,
        ),
      );
      setTimeout(
        () => setOverlays(overlays.filter(overlay => overlay.id !== id)),
        TRANSITION_MS,
      );
    });
    setOverlays([
      ...overlays,
      { id, content, isOpen: true, onClosed: () => resolve(closeResult) },
    ]);
  });
}
