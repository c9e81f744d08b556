import { type ChildProcess, spawn } from "node:child_process";

const running = new Set<ChildProcess>();
let isStopping = false;

function stopAll(): void {
	isStopping = true;
	if (running.size === 0) process.exit();
	for (const child of running) child.kill();
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(signal, stopAll);

/** Runs a Node program that ends with this one. If it ends first, it takes the rest with it. */
export function runAlongside(name: string, args: string[], env: Record<string, string>): void {
	const child = spawn(process.execPath, args, {
		env: { ...process.env, ...env },
		stdio: ["ignore", "inherit", "inherit"],
	});
	running.add(child);
	child.on("exit", () => {
		running.delete(child);
		if (!isStopping) {
			console.error(`The ${name} stopped.`);
			process.exitCode = 1;
			stopAll();
		}
		if (running.size === 0) process.exit();
	});
}
