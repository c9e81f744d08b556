import { createLog } from "./log";
import { readSettings } from "./settings";
import { startServer } from "./start";

async function main(): Promise<void> {
	const log = createLog();
	const server = await startServer(readSettings(process.env), log);
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.once(signal, () => server.stop().finally(() => process.exit()));
	}
	log.info({ port: Number(new URL(server.url).port) }, "listening");
}

main().catch((error: NodeJS.ErrnoException) => {
	process.stderr.write(`The server couldn't start.\n${error.message || error.code}\n`);
	process.exitCode = 1;
});
