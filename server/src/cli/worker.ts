import { Command } from 'commander';

export const workerCommand = new Command('worker')
  .description("run a server's models on this machine, through a queue")
  .addHelpText(
    'after',
    `
Give the server and each worker the same two environment variables:
  CHARTWREN_QUEUE_URL      the rediss:// address of Valkey or Redis
  CHARTWREN_QUEUE_SECRET   32 or more random characters, to encrypt each job`,
  )
  .action(async () => {
    const { runWorker } = await import('./runWorker');
    await runWorker();
  });
