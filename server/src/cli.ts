#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { backup, restore } from './commands/backupCommands';
import { runServer } from './commands/runServer';
import { StartError } from './StartError';

const program = new Command('hunting-federation')
  .description(manifest.description)
  .version(manifest.version);

program
  .command('serve')
  .description('run the real server')
  .action(() => runServer('serve'));

program
  .command('demo')
  .description('run a demo federation on the embedded database')
  .option('--empty', 'start with no demo data')
  .action((options: { empty?: boolean }) => runServer('demo', options));

program
  .command('stand-in')
  .description(
    'run a demo in memory, with switchable latency, offline and error modes',
  )
  .option('--empty', 'start with no demo data')
  .action((options: { empty?: boolean }) => runServer('stand-in', options));

program
  .command('backup <folder>')
  .description('copy the database, the files and the secret to a new folder')
  .option('--demo', "back up a demo's data folder")
  .action(backup);

program
  .command('restore <folder>')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .option('--demo', "restore into a demo's data folder")
  .action(restore);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  program.error(error.message);
}
process.exit();
