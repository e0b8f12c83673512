import type { ChangeList } from '../changes';
import type { Route } from '../http';
import type { Job } from '../jobs';
import type { Services } from '../services';

export interface Feature {
  routes: Route[];
  /** What `GET /changes` keeps current on phones. */
  lists?: ChangeList[];
  /** Each runs once a day on one server, just after the federation's midnight. */
  nightly?: Record<string, Job>;
  /** Runs before the server listens. It may throw `StartError`, and return what to run at shutdown. */
  start?(services: Services): Promise<(() => unknown) | void>;
}
