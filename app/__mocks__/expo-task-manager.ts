import { scheduler } from './device/scheduler';

export function defineTask(name: string, run: () => Promise<unknown>) {
  scheduler.defined.set(name, run);
}
