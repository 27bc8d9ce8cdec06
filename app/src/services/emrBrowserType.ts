import type { EmrReturn } from '@chartwren/core';

/** Takes the clinician to the EMR's own sign-in page and back. */
export interface EmrBrowser {
  returnTo: EmrReturn;
  /** The finish code, unless the sign-in was closed or has left this page. */
  signIn(link: string): Promise<string | undefined>;
  /** The finish code that this page was opened with. It is given once. */
  takeReturnedCode(): string | undefined;
}
