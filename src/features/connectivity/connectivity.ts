import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { setWritesBlocked, subscribeToFailures } from '@/api/client';
import { config } from '@/config';

const PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;
/** Queries refetch on recovery. A 5xx this soon after it is one endpoint's, on a ready server. */
const RECOVERY_PERIOD_MS = 5_000;

const getProbeUrl = () => `${config.apiBaseUrl}/readyz`;

const useConnectivity = create(() => ({ isOffline: false }));

/** True while the API is unreachable. The API client then refuses every write. */
export function useIsOffline(): boolean {
  return useConnectivity((state) => state.isOffline);
}

function setOffline(isOffline: boolean): void {
  useConnectivity.setState({ isOffline });
  setWritesBlocked(isOffline);
  onlineManager.setOnline(!isOffline);
}

let probeTimer: ReturnType<typeof setTimeout> | undefined;
let probeController: AbortController | undefined;
let recoveryTime = 0;

function cancelProbe(): void {
  clearTimeout(probeTimer);
  probeController?.abort();
}

function enterOffline(): void {
  cancelProbe();
  setOffline(true);
  probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
}

/** Asks the server whether it is ready, and keeps asking until it is. */
export async function probeServer(): Promise<void> {
  cancelProbe();
  probeController = new AbortController();
  try {
    await axios.get(getProbeUrl(), { timeout: PROBE_TIMEOUT_MS, signal: probeController.signal });
    if (useConnectivity.getState().isOffline) recoveryTime = Date.now();
    setOffline(false);
  } catch (error) {
    if (!axios.isCancel(error)) enterOffline();
  }
}

/**
 * Keeps `useIsOffline` current until the returned function is called. Only the API's own answers
 * decide the state: NetInfo can report offline on a working network, so it only triggers a probe.
 */
export function startConnectivityMonitor(): () => void {
  NetInfo.configure({
    reachabilityUrl: getProbeUrl(),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      const isReportedOffline = isConnected === false || isInternetReachable === false;
      if (isReportedOffline || useConnectivity.getState().isOffline) void probeServer();
    },
  );

  const unsubscribeFromFailures = subscribeToFailures((error) => {
    if (useConnectivity.getState().isOffline) return;
    const isRepeated = error.status !== undefined && Date.now() - recoveryTime < RECOVERY_PERIOD_MS;
    if (error.isUnreachable && !isRepeated) enterOffline();
    else if (error.isUnreachable || error.code === 'timeout') void probeServer();
  });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && useConnectivity.getState().isOffline) void probeServer();
  });

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromFailures();
    appStateSubscription.remove();
    cancelProbe();
    setOffline(false);
    recoveryTime = 0;
  };
}
