import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Bytes } from '../storage/types';

/** Makes a PDF: through a phone's share sheet, or a browser's print dialog. */
export type PrintHtml = (html: string, title: string) => Promise<void>;

/** Hands a text file to the user: a download, or a phone's share sheet. */
export type SaveFile = (file: {
  name: string;
  type: string;
  text: string;
}) => Promise<void>;

export interface PickedFile {
  name: string;
  size: number;
  read(start: number, end: number): Promise<Bytes>;
}

export type ReadPickedText = (picked: DocumentPickerAsset) => Promise<string>;

/** Calls back when the system's network comes or goes. */
export type WatchNetwork = (
  changed: (connected: boolean) => void,
) => () => void;

/** How App lock tells that the clinician is the one at the device. */
export interface OwnerCheck {
  method(): Promise<'device' | 'password'>;
  /** Called with the password of each successful sign-in. */
  learn(password: string): Promise<void>;
  forget(): Promise<void>;
  passes(password?: string): Promise<boolean>;
}
