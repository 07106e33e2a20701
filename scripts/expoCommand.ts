/**
 * Returns the process invocation for an Expo CLI command. Without this environment and preload,
 * the CLI probes the LAN and a public address, sends telemetry and advertises over Bonjour.
 * Never pass `--offline` in `expoArguments`: it forces LAN mode.
 */
export function createExpoCommand(expoArguments: readonly string[]) {
  return {
    command: process.execPath,
    args: [
      '--require',
      require.resolve('./loopback-only.cjs'),
      require.resolve('expo/bin/cli'),
      ...expoArguments,
    ],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
    },
  };
}
