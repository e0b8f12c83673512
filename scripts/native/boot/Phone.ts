import { setTimeout as pause } from 'node:timers/promises';
import vm from 'node:vm';
import type { Device, Engine } from './device';
import { expoGlobal } from './expoModules';
import { Screen } from './Screen';
import { turboModules } from './turboModules';

const DEADLINE_MS = 60_000;
const LOG_LEVEL_ERROR = 3;

/** Runs a production bundle with the globals that React Native gives it, and no others. */
export class Phone {
  readonly screen = new Screen();
  private readonly problems: string[] = [];
  private readonly timers = new Set<NodeJS.Timeout>();
  private readonly globals: vm.Context;

  constructor(device: Device) {
    const engine: Engine = {
      emit: (event, payload) =>
        this.globals.__rctDeviceEventEmitter.emit(event, payload),
      soon: (work) => void this.schedule(setTimeout, work, 0),
    };
    const modules = turboModules(device, engine);
    this.globals = vm.createContext({
      RN$Bridgeless: true,
      RN$useAlwaysAvailableJSErrorHandling: true,
      RN$handleException: (error: Error): boolean => {
        this.problems.push(error.stack ?? String(error));
        return true;
      },
      RN$registerCallableModule(): void {},
      __turboModuleProxy: (name: string) => modules[name],
      nativeModuleProxy: modules,
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
        NativeProps: {},
      }),
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      nativeFabricUIManager: this.screen.uiManager,
      expo: expoGlobal(device, engine),
      nativeLoggingHook: (text: string, level: number) =>
        level >= LOG_LEVEL_ERROR && this.problems.push(text),
      HermesInternal: {
        hasPromise: () => true,
        enablePromiseRejectionTracker(): void {},
      },
      TextEncoder,
      setTimeout: (work: () => void, ms?: number) =>
        this.schedule(setTimeout, work, ms),
      setInterval: (work: () => void, ms?: number) =>
        this.schedule(setInterval, work, ms),
      requestAnimationFrame: (draw: (now: number) => void) =>
        this.schedule(setTimeout, () => draw(performance.now()), 16),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    });
  }

  start(bundle: vm.Script): void {
    bundle.runInContext(this.globals);
    if (this.problems.length > 0) return;
    this.globals.RN$AppRegistry.runApplication('main', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  /** Fails at the app's first error, with what the screen says. */
  async until(what: string, isDone: () => boolean): Promise<void> {
    const deadline = Date.now() + DEADLINE_MS;
    while (this.problems.length === 0) {
      if (isDone()) return;
      if (Date.now() > deadline) this.problems.push('It took too long');
      await pause(10);
    }
    throw new Error(
      [
        `The app did not reach ${what}.`,
        this.problems[0],
        `On screen: ${this.screen.texts().join(' | ')}`,
      ].join('\n'),
    );
  }

  stop(): void {
    this.timers.forEach(clearTimeout);
  }

  private schedule(
    start: (work: () => void, ms?: number) => NodeJS.Timeout,
    work: () => void,
    ms?: number,
  ): number {
    const timer = start(work, ms);
    this.timers.add(timer);
    return Number(timer);
  }
}
