import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** A hint only: it is wrong behind a captive portal, and on some VPNs. */
export interface Connectivity {
  connected: boolean;
  /** Wi-Fi or a cable, as against mobile data. */
  wifi: boolean;
}

// By default the library probes a third party's address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

let lastConnected = true;

/** What the system last told any watcher. */
export function isConnected(): boolean {
  return lastConnected;
}

function summarise(state: NetInfoState): Connectivity {
  const connected = state.isConnected !== false;
  return { connected, wifi: connected && String(state.type) !== 'cellular' };
}

/** Reports the present state, then each change. Returns the way to stop. */
export function watchConnectivity(
  listener: (connectivity: Connectivity) => void,
): () => void {
  let last: Connectivity | undefined;
  return NetInfo.addEventListener((state) => {
    const next = summarise(state);
    lastConnected = next.connected;
    if (next.connected === last?.connected && next.wifi === last.wifi) return;
    last = next;
    listener(next);
  });
}
