import { spawnSync } from 'node:child_process';
import { startCluster } from '../testing/postgres';

// The same server tests, on a PostgreSQL that lives as long as this run.
const cluster = await startCluster(['fsync=off']);
try {
  const filters =
    process.argv.length > 2 ? process.argv.slice(2) : ['server/test'];
  const { status } = spawnSync(
    'npm',
    ['run', '-s', 'test:server', '--', ...filters],
    {
      stdio: 'inherit',
      env: { ...process.env, TEST_POSTGRES_URL: cluster.url },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  cluster.remove();
}
