import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { SetupProblem } from "./setup-problem";

/** The port that a setting names, once it is known to be free. */
export async function freePort(setting: string, fallback: number, host: string): Promise<number> {
	const port = Number(process.env[setting] || fallback);
	if (!Number.isInteger(port) || port < 1 || port > 65_535) {
		throw new SetupProblem(`${setting} isn't a port: set it to a number from 1 to 65535.`);
	}
	const probe = createServer().listen(port, host);
	await once(probe, "listening").catch(({ code }: NodeJS.ErrnoException) => {
		throw new SetupProblem(
			code === "EADDRINUSE"
				? `Port ${port} is taken: stop what is using it, or run ${setting}=${port + 10} npm run dev.`
				: `Can't listen on ${host}:${port} (${code}): choose another HOST or ${setting}.`,
		);
	});
	await once(probe.close(), "close");
	return port;
}

export async function untilListening(port: number, host: string): Promise<void> {
	for (;;) {
		const socket = connect(port, host);
		try {
			await once(socket, "connect");
			return;
		} catch {
			await delay(200);
		} finally {
			socket.destroy();
		}
	}
}
