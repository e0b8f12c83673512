type State = 'active' | 'inactive' | 'background';

const listeners = new Set<(state: State) => void>();

/** React Native's AppState, and the way for a test to change it. */
export const appState = {
  currentState: 'active' as State,
  addEventListener(type: string, listener: (state: State) => void) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
  change(state: State): void {
    this.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
  reset(): void {
    this.currentState = 'active';
  },
};
