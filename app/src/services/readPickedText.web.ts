import type { ReadPickedText } from './types';

export const readPickedText: ReadPickedText = ({ file }) =>
  new Response(file).text();
