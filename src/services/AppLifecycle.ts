export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports each move to or from the background. An OS prompt over the app is not such a move. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
