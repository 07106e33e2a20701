import type { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { DevicePlatform } from './DevicePlatform';

/** Runs a library call that can show an OS prompt over the app. */
export type RunPrompt = <Result>(
  showPrompt: () => Promise<Result>,
) => Promise<Result>;

/**
 * Under an OS prompt, iOS reports `inactive`. Android reports `background`, because the prompt
 * pauses the activity, so adapters announce their prompts through `runPrompt`.
 */
export function createAppLifecycle(
  appState: Pick<AppState, 'currentState' | 'addEventListener'>,
  { os }: DevicePlatform,
): AppLifecycle & { runPrompt: RunPrompt } {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = appState.currentState === 'active';
  let openPromptCount = 0;

  function setForeground(value: boolean) {
    if (value === isForeground) return;
    isForeground = value;
    listeners.forEach(listener => listener(value));
  }

  appState.addEventListener('change', state => {
    const isPausedByPrompt = os === 'android' && openPromptCount > 0;
    if (state === 'active') setForeground(true);
    if (state === 'background' && !isPausedByPrompt) setForeground(false);
  });

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runPrompt(showPrompt) {
      openPromptCount += 1;
      try {
        return await showPrompt();
      } finally {
        openPromptCount -= 1;
      }
    },
  };
}
