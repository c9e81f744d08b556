import { resolve } from "node:path";
import { UNTHROTTLED } from "@alcove/server/limits/table";
import { Daemon, freePort, LOOPBACK, type Served } from "./daemon";

export const BUILD = resolve(__dirname, "../../../server/dist");

/** The server that `npm run build` made, as a process, with only its rates raised. */
export async function startNode(
	settings: Record<string, string | undefined>,
	nodeOptions: string[] = [],
): Promise<Served> {
	const port = await freePort();
	const env = {
		NODE_ENV: "production" as const,
		PORT: `${port}`,
		PGPASSWORD: process.env.PGPASSWORD,
		WITHOUT_TURN: "true",
		LIMITS: Object.entries(UNTHROTTLED)
			.map((pair) => pair.join("="))
			.join(),
		...settings,
	};
	const daemon = new Daemon(process.execPath, [...nodeOptions, `${BUILD}/main.js`], { port, env });
	return Object.assign(await daemon.start(), { url: `http://${LOOPBACK}:${port}` });
}
