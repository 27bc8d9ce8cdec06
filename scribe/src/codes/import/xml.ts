import { ChartwrenError } from '@chartwren/core';
import { SaxesParser } from 'saxes';
import { refusal, type TextFile } from './parsed';

interface XmlReader {
  root: string;
  open?: (tag: string) => void;
  /** `text` is the element's own, without that of its children. */
  close: (tag: string, text: string, parent: string | undefined) => void;
}

/** Streams one of the publisher's XML files, and returns its `version`. */
export async function readXml(
  file: TextFile,
  { root, open, close }: XmlReader,
): Promise<string> {
  const parser = new SaxesParser();
  const elements: { tag: string; text: string }[] = [];
  let version = '';
  parser.on('opentag', ({ name }) => {
    if (elements.length === 0 && name !== root) {
      throw refusal(file, `holds ${name}, not ${root}`);
    }
    elements.push({ tag: name, text: '' });
    open?.(name);
  });
  parser.on('text', (text) => {
    const element = elements.at(-1);
    if (element && text.trim()) element.text += text;
  });
  parser.on('closetag', ({ name }) => {
    const text = elements.pop()?.text.trim() ?? '';
    if (name === 'version') version = text;
    close(name, text, elements.at(-1)?.tag);
  });
  try {
    for await (const piece of file.text()) parser.write(piece);
    parser.close();
  } catch (error) {
    if (error instanceof ChartwrenError) throw error;
    const where = (error as Error).message.replace(/\.$/, '');
    throw refusal(file, `is damaged or cut short: ${where}`, error);
  }
  return version;
}
