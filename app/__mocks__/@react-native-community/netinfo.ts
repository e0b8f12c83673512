import { network } from '../device/network';

function currentState() {
  return { type: network.reported, isConnected: network.reported !== 'none' };
}

export default {
  configure(): void {},
  /** Like the library, it gives a new listener the present state. */
  addEventListener(listener: (state: object) => void): () => void {
    const notify = (): void => listener(currentState());
    network.listeners.add(notify);
    notify();
    return () => void network.listeners.delete(notify);
  },
};
