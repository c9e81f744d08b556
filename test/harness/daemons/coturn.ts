import { randomUUID } from "node:crypto";
import { Daemon, freePort, LOOPBACK } from "./daemon";

/** It listens, and relays, only on loopback. */
export async function startCoturn(): Promise<Daemon & { urls: string[]; secret: string }> {
	const port = await freePort();
	const secret = randomUUID();
	const args = [
		[
			"-n",
			"--no-cli",
			"--no-tls",
			"--no-dtls",
			"--log-file=stdout",
			"--pidfile=pid",
			"--userdb=users",
		],
		[`--listening-ip=${LOOPBACK}`, `--relay-ip=${LOOPBACK}`, `--listening-port=${port}`],
		["--realm=alcove.test", "--use-auth-secret", `--static-auth-secret=${secret}`],
		["--allow-loopback-peers", `--allowed-peer-ip=${LOOPBACK}`],
		["--denied-peer-ip=0.0.0.0-255.255.255.255"],
	];
	const daemon = await new Daemon("turnserver", args.flat(), { port }).start();
	const urls = ["stun", "turn"].map((scheme) => `${scheme}:${LOOPBACK}:${port}`);
	return Object.assign(daemon, { urls, secret });
}
