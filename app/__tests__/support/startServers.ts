import { startStandIn, type RunningServer } from '../../../testing/standIn';

declare global {
  var standIns: RunningServer[];
}

/** One for each worker, since a stand-in's modes apply to all who call it. */
export default async function startServers({
  maxWorkers,
}: {
  maxWorkers: number;
}) {
  globalThis.standIns = await Promise.all(
    Array.from({ length: maxWorkers }, () => startStandIn()),
  );
  process.env.STAND_IN_URLS = standIns.map(({ url }) => url).join(' ');
}
