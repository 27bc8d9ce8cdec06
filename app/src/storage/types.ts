export type Bytes = Uint8Array<ArrayBuffer>;

/** The app's private files. Paths are relative and use "/". */
export interface Files {
  read(path: string): Promise<Bytes | undefined>;
  /** Atomic: a kill leaves the old content or the new, never a part. */
  write(path: string, bytes: Bytes): Promise<void>;
  /** The names of the files and folders directly inside. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** Small secrets that never leave this device. */
export interface KeyStore {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/**
 * AES-256-GCM. The name is authenticated with the bytes, so a file that is
 * moved to another visit or place does not open.
 */
export interface Cipher {
  seal(name: string, clear: Bytes): Promise<Bytes>;
  open(name: string, sealed: Bytes): Promise<Bytes>;
}

export interface Ciphers {
  /** The owner's cipher. Its key is made on first use. */
  load(owner: string): Promise<Cipher>;
  destroy(owner: string): Promise<void>;
}

/** Coordinates browser tabs, or a phone's screens and background task. */
export interface Tabs {
  exclusively<T>(lock: string, work: () => Promise<T>): Promise<T>;
  /**
   * Holds a lock until the returned function is called or the tab dies.
   * Resolves to null while someone else keeps it.
   */
  claim(lock: string): Promise<(() => void) | null>;
  /** A channel to the other tabs. Messages stay in memory. */
  join<Message>(
    name: string,
    hear: (message: Message) => void,
  ): Channel<Message>;
}

export interface Channel<Message> {
  tell(message: Message): void;
  leave(): void;
}
