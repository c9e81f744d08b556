/** What another app is told about a file. */
export interface FileLabel {
	/** A single path segment. */
	name: string;
	mime: string;
}

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface OpenFile {
	/** Measured, whatever a picker said. */
	size: number;
	/** The next bytes, fewer only at the end. */
	read(length: number): Promise<Uint8Array>;
	close(): void;
}

/** Unencrypted files: what pickers and the recorder leave, and copies for players and other apps. */
export interface PlainFiles {
	open(uri: string): Promise<OpenFile>;
	/** Gives the new file's URI, or leaves nothing if `chunks` throws. Names may repeat. */
	write(label: FileLabel, chunks: Chunks): Promise<string>;
	/** Leaves alone a file that isn't the app's own copy. */
	remove(uri: string): void;
	/** Removes every one of the app's own copies. */
	clear(): void;
}
