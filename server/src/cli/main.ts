#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { codesCommand } from './codes';
import { describeFailure } from './failure';
import { noteCommand, transcribeCommand } from './files/commands';
import { operatorCommands } from './operator/commands';
import { serveCommand } from './serve';
import { workerCommand } from './worker';

const COMMANDS = [
  noteCommand,
  transcribeCommand,
  serveCommand,
  workerCommand,
  codesCommand,
  ...operatorCommands,
];

// A reader that has seen enough, as `head` has, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const program = new Command('chartwren')
  .description(description)
  .version(version);
for (const command of COMMANDS) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
