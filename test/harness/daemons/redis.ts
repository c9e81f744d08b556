import { Daemon, freePort, LOOPBACK, type Served } from "./daemon";

export async function startRedis(): Promise<Served> {
	const port = await freePort();
	const args = ["--bind", LOOPBACK, "--port", `${port}`, "--save", ""];
	const daemon = await new Daemon("redis-server", args, { port }).start();
	return Object.assign(daemon, { url: `redis://${LOOPBACK}:${port}` });
}
