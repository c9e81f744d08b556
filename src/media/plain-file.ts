import { AppError } from "../errors";
import type { Chunks, FileLabel, OpenFile, PlainFiles } from "../ports/files";

/** Runs `use` with a plain file that needs to last no longer than that. */
export type PlainCopy = (use: (uri: string) => Promise<void>) => Promise<void>;

export async function withPlainFile<Result>(
	plainFiles: PlainFiles,
	uri: string,
	use: (file: OpenFile) => Result | Promise<Result>,
): Promise<Result> {
	const file = await plainFiles.open(uri).catch((cause: unknown) => {
		throw new AppError("file_unreadable", { cause });
	});
	try {
		return await use(file);
	} finally {
		file.close();
	}
}

export const sizeOf = (plainFiles: PlainFiles, uri: string): Promise<number> =>
	withPlainFile(plainFiles, uri, ({ size }) => size);

export function writePlainCopy(
	plainFiles: PlainFiles,
	label: FileLabel,
	chunks: Chunks,
): Promise<string> {
	return plainFiles.write(label, chunks).catch((cause: unknown) => {
		throw cause instanceof AppError ? cause : new AppError("disk_full", { cause });
	});
}
