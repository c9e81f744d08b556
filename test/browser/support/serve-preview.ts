import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { PROJECT_ROOT, runExpo } from "@/scripts/expo";

/** Builds and serves the optimised preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview(): Promise<(() => void) | undefined> {
	if (process.env.PREVIEW_URL) return;

	const project = path.join(PROJECT_ROOT, "dev");
	runExpo(["export", "--platform", "web"], project);
	const server = createServer(sirv(path.join(project, "dist"), { single: true }));
	await once(server.listen(0, "127.0.0.1"), "listening");
	process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
	return () => server.close();
}
