import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { eventually } from "../eventually";
import { Daemon, freePort, LOOPBACK } from "./daemon";

export interface Bucket {
	settings: Record<string, string>;
	keys(): Promise<string[]>;
	discard(): Promise<void>;
}

const INNER_PORTS = ["master", "volume", "filer"].flatMap((part) => [
	`${part}.port`,
	`${part}.port.grpc`,
]);

/** SeaweedFS on loopback, with one empty bucket that needs its keys. */
export async function startBucket(): Promise<Bucket> {
	const port = await freePort();
	const args = [
		"server",
		"-dir=.",
		`-ip=${LOOPBACK}`,
		`-ip.bind=${LOOPBACK}`,
		"-master.telemetry=false",
	];
	args.push("-master.volumeSizeLimitMB=64", "-volume.max=32", "-filer.localSocket=filer.sock");
	args.push(
		"-s3",
		"-s3.config=s3.json",
		`-s3.port=${port}`,
		"-s3.port.iceberg=0",
		"-s3.localSocket=s3.sock",
	);
	for (const name of [...INNER_PORTS, "s3.port.grpc"]) args.push(`-${name}=${await freePort()}`);

	const [accessKey, secretKey] = ["alcove", randomBytes(16).toString("hex")];
	const identity = { name: "alcove", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
	const daemon = new Daemon("weed", args, { port });
	await writeFile(join(daemon.folder, "s3.json"), JSON.stringify({ identities: [identity] }));
	await daemon.start();

	const Bucket = "alcove";
	const place = { endpoint: `http://${LOOPBACK}:${port}`, region: "us-east-1" };
	const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
	const s3 = new S3({ ...place, credentials, forcePathStyle: true });
	await eventually(() => s3.createBucket({ Bucket }));
	return {
		settings: {
			S3_ENDPOINT: place.endpoint,
			S3_BUCKET: Bucket,
			S3_ACCESS_KEY: accessKey,
			S3_SECRET_KEY: secretKey,
		},
		keys: async () =>
			((await s3.listObjectsV2({ Bucket })).Contents ?? []).flatMap(({ Key }) => Key ?? []),
		discard() {
			s3.destroy();
			return daemon.discard();
		},
	};
}
