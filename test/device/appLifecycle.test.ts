import { createAppLifecycle } from '../../src/device/createAppLifecycle';
import { ANDROID, IOS, PLATFORMS } from './doubles/platforms';

function setUp(platform, currentState = 'active') {
  const addEventListener = jest.fn();
  const lifecycle = createAppLifecycle(
    { currentState, addEventListener },
    platform,
  );
  const emitStates = (...states) =>
    states.forEach(state => addEventListener.mock.lastCall[1](state));
  const changes = [];
  const unsubscribe = lifecycle.subscribe(isForeground =>
    changes.push(isForeground),
  );
  return { lifecycle, emitStates, changes, unsubscribe };
}

describe.each(PLATFORMS)('AppLifecycle on $os', platform => {
  test('reports each move once, until unsubscribed', () => {
    const { lifecycle, emitStates, changes, unsubscribe } = setUp(platform);
    emitStates('background', 'background', 'active');
    unsubscribe();
    emitStates('background');
    expect(changes).toEqual([false, true]);
    expect(lifecycle.isForeground()).toBe(false);
  });

  test('is not in the foreground when launched for a background task', () => {
    const { lifecycle, emitStates } = setUp(platform, 'background');
    expect(lifecycle.isForeground()).toBe(false);
    emitStates('active');
    expect(lifecycle.isForeground()).toBe(true);
  });
});

test('iOS ignores the inactive state', () => {
  const { emitStates, changes } = setUp(IOS);
  emitStates('inactive', 'active', 'inactive', 'background', 'inactive');
  expect(changes).toEqual([false]);
});

test.each([
  [IOS, [false, true]],
  [ANDROID, []],
])(
  'on %j, the background state during a prompt reports %j',
  async (platform, expected) => {
    const { lifecycle, emitStates, changes } = setUp(platform);
    await lifecycle.runPrompt(async () => emitStates('background'));
    emitStates('active');
    expect(changes).toEqual(expected);
  },
);

test('Android reports moves again after a prompt fails', async () => {
  const { lifecycle, emitStates, changes } = setUp(ANDROID);
  const error = new Error('Activity is null');
  await expect(lifecycle.runPrompt(() => Promise.reject(error))).rejects.toBe(
    error,
  );
  emitStates('background');
  expect(changes).toEqual([false]);
});
