import { Command } from 'commander';

const JSON_HELP = 'print one line of JSON for each file';

export const noteCommand = new Command('note')
  .description('write the note for each recording or transcript')
  .argument('<file...>', 'a recording, or a transcript as UTF-8 text')
  .option('--template <file>', 'a template saved as JSON (default: SOAP)')
  .option('--json', JSON_HELP)
  .addHelpText(
    'after',
    `
A transcript has a turn on each line, as "doctor: text" or "[patient] text".
A line with no speaker continues the turn.`,
  )
  .action(
    async (files: string[], options: { template?: string; json?: true }) => {
      const { writeNotes } = await import('./writeNotes');
      await writeNotes(files, options);
    },
  );

export const transcribeCommand = new Command('transcribe')
  .description('transcribe each recording, with times and speakers')
  .argument('<file...>', 'WAV, MP3, M4A, AAC, WebM, Ogg or FLAC')
  .option('--json', JSON_HELP)
  .action(async (files: string[], options: { json?: true }) => {
    const { transcribeFiles } = await import('./transcribeFiles');
    await transcribeFiles(files, options);
  });
