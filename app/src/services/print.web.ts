import type { PrintHtml } from './types';

let frame: HTMLIFrameElement | undefined;

// In a browser expo-print ignores its HTML and prints the app itself.
export const printHtml: PrintHtml = async (html, title) => {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = title;
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  page.srcdoc = html;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.addEventListener('afterprint', () => page.remove());
  page.contentWindow?.print();
};
