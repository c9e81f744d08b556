import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { NoSuchKey, paginateListObjectsV2, S3, S3ServiceException } from "@aws-sdk/client-s3";
import type { S3Settings } from "../settings";
import { type BlobStore, checkedKey } from "./blob-store";

const TIMEOUT_MS = 120_000;
// A download holds its connection for as long as the phone takes, which must not stall others.
const AGENT = { maxSockets: 10_000 };

export async function openBucket({
	endpoint,
	region,
	bucket,
	...credentials
}: S3Settings): Promise<BlobStore> {
	const s3 = new S3({
		endpoint,
		region,
		credentials,
		forcePathStyle: true,
		requestHandler: {
			connectionTimeout: TIMEOUT_MS,
			socketTimeout: TIMEOUT_MS,
			httpAgent: AGENT,
			httpsAgent: AGENT,
		},
		// Many self-hosted stores lack the newer checksums. The signature covers the bytes anyway.
		requestChecksumCalculation: "WHEN_REQUIRED",
		responseChecksumValidation: "WHEN_REQUIRED",
	});
	await s3.headBucket({ Bucket: bucket }).catch((error) => {
		// An answer to HEAD has no body, so its status is all that there is to go by.
		const status = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
		throw status
			? new Error(`the store answered ${status}. Check the bucket and its keys.`)
			: error;
	});
	const objectOf = (key: string): { Bucket: string; Key: string } => ({
		Bucket: bucket,
		Key: checkedKey(key),
	});

	return {
		async put(key, content) {
			// A blob is about a megabyte at most. Held whole, it can be signed and sent again.
			await s3.putObject({ ...objectOf(key), Body: await buffer(content) });
		},
		async get(key, range) {
			try {
				const Range = range && `bytes=${range.start}-${range.end}`;
				return (await s3.getObject({ ...objectOf(key), Range })).Body as Readable;
			} catch (error) {
				if (error instanceof NoSuchKey) return undefined;
				throw error;
			}
		},
		async delete(key) {
			await s3.deleteObject(objectOf(key));
		},
		async list(Prefix) {
			const keys: string[] = [];
			for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket: bucket, Prefix })) {
				keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
			}
			return keys;
		},
	};
}
