/** Persistent strings, excluded from cloud backups. Keep each value under 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Secrets in the system keychain, readable while the screen is locked. */
export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/**
 * UTF-8 files for values too large for `KeyValueStorage`, excluded from cloud backups.
 * Paths are relative to the app's data directory, such as `corridors/<id>.json`.
 */
export interface FileStore {
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing parent directories. After an interrupted write, `path` reads as the old text or the new. */
  writeText(path: string, text: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the names of the entries in `directory`; empty when it does not exist. */
  listNames(directory: string): Promise<string[]>;
}
