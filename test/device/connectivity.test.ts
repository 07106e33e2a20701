import { createConnectivity } from '../../src/device/createConnectivity';

function setUp() {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: jest.fn(() => jest.fn()),
  };
  return { netInfo, connectivity: createConnectivity(netInfo) };
}

test('turns reachability polling off before any subscription', () => {
  const { netInfo } = setUp();
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});

test('reports each change of isConnected, and takes an unknown state for online', () => {
  const { netInfo, connectivity } = setUp();
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) {
    emitState({ isConnected, isInternetReachable: false });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(netInfo.addEventListener).toHaveReturnedWith(unsubscribe);
});
