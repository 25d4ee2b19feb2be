export type FileDownload = {
  url: string;
  path: string;
  /** The longest wait for the connection and for each further byte. */
  timeoutMs: number;
  onProgress?: (receivedBytes: number) => void;
  signal?: AbortSignal;
};

/** The file operations under `MediaStore`. All paths are absolute. */
export type MediaFiles = {
  rootDirectory: string;
  /** Creates missing parents, and excludes the directory from the system's backup. */
  createDirectory: (path: string) => Promise<void>;
  exists: (path: string) => Promise<boolean>;
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  /** The destination must not exist. */
  move: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove: (path: string) => Promise<void>;
  getSize: (path: string) => Promise<number>;
  computeSha256: (path: string) => Promise<string>;
  getFreeBytes: () => Promise<number>;
  /** Resolves to the HTTP status. Rejects on a timeout, a connection failure or an abort. */
  downloadFile: (download: FileDownload) => Promise<number>;
};
