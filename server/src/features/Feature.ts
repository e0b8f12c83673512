import type { ChangeList } from '../changes';
import type { Route } from '../http';
import type { BackgroundJob, Job } from '../jobs';
import type { Services } from '../services';

export interface Feature {
  routes: Route[];
  /** What `GET /changes` keeps current on phones. */
  lists?: ChangeList[];
  /** Each runs once a day on one server, just after the federation's midnight. */
  nightly?: Record<string, Job>;
  /** Long work that every server looks for every two seconds. */
  background?: Record<string, BackgroundJob>;
  /** Runs before the server listens. It may throw `StartError`, and return what to run at shutdown. */
  start?(services: Services): Promise<(() => unknown) | void>;
}
