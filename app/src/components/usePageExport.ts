import { printablePage, type Page } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { copyText } from '../services/clipboard';
import { printHtml } from '../services/print';
import { showToast } from './toast';
import { useAction } from './useAction';

/** Copy and PDF of a dictation or a document. `log` enters each in the audit. */
export function usePageExport(log: () => Promise<void>) {
  const { t } = useTranslation();
  const { run, error } = useAction(async (deliver: () => Promise<void>) => {
    await deliver();
    await log();
  });
  return {
    error,
    copy: (text: string) =>
      run(async () => {
        await copyText(text);
        showToast(t('common.copied'));
      }),
    pdf: (page: Page) => run(() => printHtml(printablePage(page), page.title)),
  };
}
