/** The files that the app and the share extension exchange. docs/share-inbox.md describes them. */
export const INBOX_FORMAT = {
  version: 1,
  summaryPath: 'share/summary.json',
  hashesPath: 'share/hashes',
  entriesPath: 'share/inbox',
  imageName: 'image',
  manifestName: 'manifest.json',
} as const;

/** A shard holds the content hashes that start with its prefix. */
export const SHARD_PREFIXES = [...'0123456789abcdef'];

export function getShardPath(appGroupDirectory: string, contentHashOrPrefix: string): string {
  return `${appGroupDirectory}/${INBOX_FORMAT.hashesPath}/${contentHashOrPrefix[0]}.txt`;
}

/** Returns NaN for a name that does not start with a timestamp. */
export function parseEntryTimestamp(entryName: string): number {
  return Number(/^(\d+)_/.exec(entryName)?.[1]);
}
