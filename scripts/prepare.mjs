import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { relative } from 'node:path';

// npm runs this after every install in a checkout, where nothing needs building yet, and before
// it packs: for `npm pack`, and for an install from a git URL, which is started somewhere else.
const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
const startedHere =
  !relative('.', startedIn).startsWith('..') &&
  !/^\w:/.test(relative('.', startedIn));

if (command === 'pack' || command === 'publish' || !startedHere) {
  // The outer npm's options, such as --global or --omit=dev, are not meant for this build.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^npm_config_(global|location|prefix|local_prefix|omit|dry_run)$/i.test(
          name,
        ),
    ),
  );
  rmSync('dist/server', { recursive: true, force: true });
  execSync('npm run -s setup && npm run -s build', {
    env,
    stdio: ['ignore', 2, 2],
  });
}
