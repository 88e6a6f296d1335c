/** The keychain. For secrets only. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A write rejects when it was not stored. Keep each value well under 2 MB, which Android cannot read back. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** `durable` files stay until they are removed. The system may delete `cache` files, and only those can be shared. */
export type FileArea = 'durable' | 'cache';

/** A file in the form that this platform's `FormData` takes. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** A stored file is addressed by area and name, because its URI changes when iOS moves the app's container. */
export interface Files {
  getSize(uri: string): Promise<number>;
  readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Replaces a file of the same name, and resolves with the copy's URI. */
  copyFile(sourceUri: string, area: FileArea, name: string): Promise<string>;
  /** Resolves with the file's URI. Rejects, leaving no partial file, unless the response is a complete 200. */
  downloadFile(url: string, area: FileArea, name: string, headers?: Record<string, string>): Promise<string>;
  /** Resolves with the file's URI, or null if there is no such file. */
  findFile(area: FileArea, name: string): Promise<string | null>;
  /** Does nothing if there is no such file. */
  removeFile(area: FileArea, name: string): Promise<void>;
  clearCache(): Promise<void>;
  toFormFile(uri: string, mimeType: string): Promise<FormFile>;
}
