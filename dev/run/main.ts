import { userInfo } from "node:os";
import { formatSecureId } from "@alcove/protocol/secure-id";
import { startDemoContacts } from "@/dev/demo/demo-contact";
import { EXPO_CLI, EXPO_ENV } from "@/scripts/expo";
import { account } from "@/src/stores/account";
import { ensureDatabase } from "./database";
import { runAlongside } from "./processes";
import { SetupProblem } from "./setup-problem";
import { freePort, untilListening } from "./tcp-ports";

const LOOPBACK = "127.0.0.1";

async function main(): Promise<void> {
	const host = process.env.HOST || LOOPBACK;
	const port = await freePort("PORT", 4000, host);
	const appPort = await freePort("APP_PORT", 8081, host);
	if (port === appPort) throw new SetupProblem("PORT and APP_PORT are the same: change one.");
	const databaseUrl =
		process.env.DATABASE_URL ||
		`postgres://${process.env.PGUSER || userInfo().username}@${LOOPBACK}:5432/alcove_dev`;
	await ensureDatabase(databaseUrl);

	const watchServer = [
		require.resolve("tsx/cli"),
		"watch",
		"--clear-screen=false",
		"server/main.ts",
	];
	runAlongside("server", watchServer, {
		DATABASE_URL: databaseUrl,
		HOST: host,
		WITHOUT_TURN: "true",
		PORT: String(port),
		ALLOWED_ORIGINS: `http://localhost:${appPort},http://${host}:${appPort}`,
	});

	const isLocal = host === LOOPBACK;
	const startPreview = [
		EXPO_CLI,
		"start",
		"dev",
		isLocal ? "--localhost" : "--lan",
		`--port=${appPort}`,
	];
	runAlongside("preview", startPreview, { ...EXPO_ENV, EXPO_PUBLIC_SERVER_PORT: String(port) });

	const appHost = isLocal ? "localhost" : host;
	await Promise.all([untilListening(port, host), untilListening(appPort, appHost)]);
	const serverUrl = `http://${host}:${port}`;
	const team = await startDemoContacts(serverUrl, `.data/demo${new URL(databaseUrl).pathname}`);
	const [demoId, ...otherIds] = team.map(({ store }) =>
		formatSecureId(store.value(account).secureId),
	);

	console.log(`
Alcove is running. The first page takes a minute or two to build. Ctrl-C stops everything.

  Open the app     http://${appHost}:${appPort}
  A second device  http://${appHost}:${appPort}/?device=second
  Demo contact     ${demoId}  (enter it under New chat, and it answers)
  Two more         ${otherIds.join(", ")}  (add them too, and make a group)
  Server           ${serverUrl}
`);
}

main().catch((error: unknown) => {
	console.error(error instanceof SetupProblem ? error.message : error);
	process.exit(1);
});
