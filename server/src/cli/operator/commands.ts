import { Command } from 'commander';

// Loaded on use, so that no other command pays for them.
const accounts = () => import('./accountActions');
const backups = () => import('./backupActions');

const doctor = new Command('doctor')
  .description('check the set-up, and measure how many live visits it holds')
  .option('--quick', 'leave out the measurement')
  .action(async (options: { quick?: boolean }) => {
    const { runDoctor } = await import('./runDoctor');
    await runDoctor(options);
  });

const backup = new Command('backup')
  .description('write an encrypted backup; the server may be running')
  .argument('<target>', 'a new file, or a folder to put a dated one in')
  .action(async (target: string) => (await backups()).runBackup(target));

const restore = new Command('restore')
  .description('restore a backup; the server must be stopped')
  .argument('<file>')
  .option('--check', 'only check that it is whole and that the key opens it')
  .option('--replace', 'set aside the data that is there now')
  .action(async (file: string, options: object) =>
    (await backups()).runRestore(file, options),
  );

const keys = new Command('keys').description('copy or replace the master key');
keys
  .command('export')
  .description('copy the master key, to keep away from this machine')
  .argument('<file>')
  .action(async (file: string) => (await backups()).runKeyExport(file));
keys
  .command('rotate')
  .description('replace the master key; the server must be stopped')
  .action(async () => (await backups()).runKeyRotation());

const audit = new Command('audit').description(
  'verify or export the audit log',
);
audit
  .command('verify')
  .description('check that no entry was changed, added or removed')
  .action(async () => (await accounts()).verifyAudit());
audit
  .command('export')
  .description('print the whole log as CSV')
  .action(async () => (await accounts()).exportAudit());

const users = new Command('users').description('list and manage accounts');
users
  .command('list')
  .description('show every account')
  .option('--json', 'print JSON')
  .action(async (options: object) => (await accounts()).listUsers(options));
users
  .command('disable')
  .description('sign an account out everywhere and bar it; its records stay')
  .argument('<email>')
  .action(async (email: string) => (await accounts()).disableUser(email));
users
  .command('enable')
  .description('let a disabled account sign in again')
  .argument('<email>')
  .action(async (email: string) => (await accounts()).enableUser(email));
users
  .command('reset-second-factor')
  .description('turn off two-step sign-in for someone who has lost theirs')
  .argument('<email>')
  .action(async (email: string) => (await accounts()).resetFactor(email));

const models = new Command('models').description('fetch the models');
models
  .command('fetch')
  .description('download and prepare both models, here or for another machine')
  .argument('[folder]', 'where to put them (default: CHARTWREN_MODELS_DIR)')
  .action(async (folder?: string) => {
    const { fetchModels } = await import('./fetchModels');
    await fetchModels(folder);
  });

export const operatorCommands = [
  doctor,
  backup,
  restore,
  keys,
  audit,
  users,
  models,
];
