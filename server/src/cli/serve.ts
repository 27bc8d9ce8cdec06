import { Command } from 'commander';

export const serveCommand = new Command('serve')
  .description('run the server and the browser app')
  .addHelpText(
    'after',
    `
Settings are environment variables. The usual ones:
  CHARTWREN_HOST, CHARTWREN_PORT           where to listen (127.0.0.1, 4400)
  CHARTWREN_DATA_DIR, CHARTWREN_KEY_FILE   the data, and the master key
  CHARTWREN_SMTP_URL, CHARTWREN_MAIL_FROM  for sign-up and reset codes
  CHARTWREN_TLS_CERT, CHARTWREN_TLS_KEY    to serve other machines, or else
  CHARTWREN_TRUST_PROXY                    the address of a proxy with TLS
  CHARTWREN_SIGN_UP                        the e-mail domains that may sign up`,
  )
  .action(async () => {
    const { runServer } = await import('./runServer');
    await runServer();
  });
