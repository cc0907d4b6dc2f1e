/** Controls the simulated phone's network and app state. */
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const netInfoListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const openRequests = new Set<XMLHttpRequest>();
let isAirplaneModeOn = false;
let isNetworkStalled = false;

const createNetInfoState = (isConnected: boolean) =>
  ({ isConnected, isInternetReachable: isConnected }) as NetInfoState;

jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
  netInfoListeners.add(listener);
  listener(createNetInfoState(!isAirplaneModeOn));
  return () => netInfoListeners.delete(listener);
});

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const { send } = XMLHttpRequest.prototype;
XMLHttpRequest.prototype.send = function (this: XMLHttpRequest, body) {
  if (isNetworkStalled) return;
  openRequests.add(this);
  this.addEventListener('loadend', () => openRequests.delete(this));
  send.call(this, body);
  // The microtask runs before the socket connects, and after the caller has added its listeners.
  if (isAirplaneModeOn) void Promise.resolve().then(() => this.abort());
};

beforeEach(() => {
  isAirplaneModeOn = false;
  isNetworkStalled = false;
  AppState.currentState = 'active';
});

/** Makes NetInfo report a state, whatever the network really does. */
export async function reportNetInfoState(isConnected: boolean): Promise<void> {
  await act(async () => {
    netInfoListeners.forEach((listener) => listener(createNetInfoState(isConnected)));
  });
}

/** While it is on, open requests are cut and new ones fail, those of the API builders too. */
export async function setAirplaneMode(isOn: boolean): Promise<void> {
  isAirplaneModeOn = isOn;
  if (isOn) await act(async () => [...openRequests].forEach((request) => request.abort()));
  await reportNetInfoState(!isOn);
}

/** Leaves every later request of the test unanswered, while NetInfo still reports a connection. */
export function stallNetwork(): void {
  isNetworkStalled = true;
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });
}
