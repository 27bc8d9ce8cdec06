import { Command } from 'commander';

export const codesCommand = new Command('codes')
  .description('import and list the ICD-10-CM, RxNorm and CPT tables')
  .addHelpText('after', '\nThe tables are kept in CHARTWREN_CODES_DIR.');

codesCommand
  .command('import')
  .description("import the publishers' files found anywhere under a folder")
  .argument('<folder>')
  .action(async (folder: string) => {
    const { importCodes } = await import('../codes/commands');
    await importCodes(folder);
  });

codesCommand
  .command('status')
  .description('show the tables that are in use today')
  .action(async () => {
    const { showTables } = await import('../codes/commands');
    showTables();
  });
