import { parseArgs } from "node:util";
import { audit, undelivered } from "./audit";
import { backUp, restore, startCluster } from "./cluster";
import { FAULTS } from "./faults";
import { chatter, gather } from "./talk";

const MESSAGES_PER_ROUND_OF_FAULTS = 7000;

const print = (line: string): boolean => process.stdout.write(`${line}\n`);

function fail(cause: unknown): never {
	process.stderr.write(`${cause instanceof Error ? cause.stack : cause}\n`);
	process.exit(1);
}

async function main(): Promise<void> {
	const { values } = parseArgs({ options: { messages: { type: "string", default: "50000" } } });
	const messages = Number(values.messages.replace(/[,_]/g, ""));
	if (!Number.isInteger(messages) || messages < 1)
		fail("--messages must be a whole number above 0.");
	setTimeout(() => fail("The soak stalled."), Math.min(600_000 + messages * 100, 2 ** 31 - 1));

	const cluster = await startCluster();
	const { members, talks } = await gather(cluster.url);
	print(`${members.length} clients are in ${talks.length} conversations.`);

	const rounds = Math.ceil(messages / MESSAGES_PER_ROUND_OF_FAULTS);
	const faults = Array.from({ length: rounds }, () => Object.entries(FAULTS)).flat();
	const share = Math.floor((messages * 0.9) / faults.length / 2);
	for (const [index, [name, fault]] of faults.entries()) {
		await chatter(talks, share);
		// Asking for its pid fails if a node has died of anything but a fault.
		const pids = cluster.nodes.map((node) => node.pid).join(" and ");
		print(
			`${Math.round(process.uptime())} s, ${(index * 2 + 1) * share} messages, nodes ${pids}: ${name}.`,
		);
		await Promise.all([fault(cluster, members), chatter(talks, share)]);
		if (index === faults.length >> 1) await backUp(cluster);
	}
	const beforeRestore = await audit(talks);
	print(`Before the restore: ${JSON.stringify(beforeRestore)}`);

	// Their mail is acknowledged but still on the server when the restore throws it away.
	const away = members.filter((_, index) => index % 7 === 0);
	const left = messages - beforeRestore.sent;
	await Promise.all(away.map((member) => member.goOffline()));
	await chatter(talks, Math.ceil(left / 2));
	// A message that is sent again gets a new stamp, but stays put on a device that already has it.
	const restamped = await undelivered(talks);
	print(`With ${restamped.size} on their way, the database is restored from a dump made half-way.`);
	await restore(cluster);
	for (const member of away) member.phone.cable.mend();
	await chatter(talks, Math.floor(left / 2));
	const tally = await audit(talks, restamped);

	const harms = ["lost", "duplicated", "misordered"] as const;
	for (const harm of harms) tally[harm] = Math.max(tally[harm], beforeRestore[harm]);
	for (const daemon of [...cluster.nodes, cluster.redis, cluster.postgres]) await daemon.discard();
	print(JSON.stringify({ ...tally, faults: faults.length + 1 }));
	process.exit(harms.some((harm) => tally[harm] > 0) ? 1 : 0);
}

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, fail);
main().catch(fail);
