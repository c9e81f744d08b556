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

export interface UploadRequest {
	url: string;
	headers: Record<string, string>;
	signal: AbortSignal;
	onProgress(sentBytes: number): void;
}

/** One profile's encrypted files, each kept as numbered chunks. Names are letters, digits, "-" and "_". */
export interface SealedFiles {
	read(name: string, index: number): Promise<Uint8Array | undefined>;
	write(name: string, index: number, chunk: Uint8Array): Promise<void>;
	/** PUTs a stored chunk, and gives the reply whatever its status. */
	upload(name: string, index: number, request: UploadRequest): Promise<UploadReply>;
	remove(name: string): Promise<void>;
	clear(): Promise<void>;
}

export interface UploadReply {
	status: number;
	body: string;
}
