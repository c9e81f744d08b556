import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { eventually } from "../eventually";

export const LOOPBACK = "127.0.0.1";

const OUTPUT_KEPT = 100_000;
const taken = new Set<number>();

/** Below the range of outgoing connections, so that none takes it while its daemon is down. */
export async function freePort(): Promise<number> {
	const port = randomInt(20_000, 30_000);
	if (taken.has(port)) return freePort();
	taken.add(port);
	const probe = createServer().listen(port, LOOPBACK);
	return once(probe, "listening").then(
		() => once(probe.close(), "close").then(() => port),
		freePort,
	);
}

interface Launch extends SpawnOptions {
	/** It counts as started once this port accepts connections. */
	port: number;
	/** The signal that ends it, and all its children, at once. */
	crashSignal?: NodeJS.Signals;
}

/** A private server process, in a folder of its own. Neither outlives this process. */
export class Daemon {
	readonly folder = mkdtempSync(join(tmpdir(), "alcove-daemon-"));
	output = "";
	private child: ChildProcess | undefined;

	constructor(
		private readonly command: string,
		private readonly args: string[],
		private readonly launch: Launch,
	) {
		process.on("exit", this.abandon);
	}

	get pid(): number {
		if (!this.child?.pid) throw new Error(`${this.command} isn't running:\n${this.output}`);
		return this.child.pid;
	}

	async start(): Promise<this> {
		const child = spawn(this.command, this.args, {
			...this.launch,
			cwd: this.folder,
			stdio: "pipe",
		});
		await once(child, "spawn").catch(() => {
			throw new Error(`This needs ${this.command}, which isn't installed or isn't on the PATH.`);
		});
		this.child = child.once("close", () => {
			this.child = undefined;
		});
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (chunk) => {
				this.output = (this.output + chunk).slice(-OUTPUT_KEPT);
			});
		}
		await eventually(async () => {
			if (!this.child) return;
			const probe = connect(this.launch.port, LOOPBACK);
			await once(probe, "connect").finally(() => probe.destroy());
		}, 60_000);
		if (this.child) return this;
		await this.discard();
		throw new Error(`${this.command} didn't start:\n${this.output}`);
	}

	/** Gives its exit code. */
	async kill(signal = this.launch.crashSignal ?? "SIGKILL"): Promise<number | null> {
		if (!this.child) return null;
		const closed = once(this.child, "close");
		this.child.kill(signal);
		return (await closed)[0];
	}

	async discard(): Promise<void> {
		await this.kill();
		this.abandon();
		process.off("exit", this.abandon);
	}

	private readonly abandon = (): void => {
		this.child?.kill(this.launch.crashSignal ?? "SIGKILL");
		rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
	};
}

export type Served = Daemon & { url: string };
