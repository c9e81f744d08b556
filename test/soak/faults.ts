import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createClient } from "@/src/client";
import type { Daemon } from "../harness/daemons/daemon";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { anyOf, type Cluster } from "./cluster";

const VICTIMS = 15;

const aWhile = (): Promise<void> => sleep(randomInt(100, 1000));

async function bounce(daemon: Daemon, signal?: NodeJS.Signals): Promise<void> {
	await daemon.kill(signal);
	await aWhile();
	await daemon.start();
}

async function bouncePostgres({ postgres }: Cluster, signal?: NodeJS.Signals): Promise<void> {
	await bounce(postgres, signal);
	await eventually(() => postgres.run("pg_isready"), 120_000);
}

/** What the server sent meanwhile is lost, acknowledgements included. */
async function dropLink({ phone: { cable } }: Member): Promise<void> {
	cable.stall("down");
	await aWhile();
	cable.cut();
	await aWhile();
	cable.mend();
}

/** From this instant the old client can neither write nor send, as if its process had died. */
async function crash(member: Member): Promise<void> {
	const { cable, disk, ports, timing } = member.phone;
	disk.isFull = true;
	cable.cut();
	await member.client.close();
	await aWhile();
	disk.isFull = false;
	cable.mend();
	member.client = await createClient(ports, timing);
}

function strike(members: Member[], fault: (member: Member) => Promise<void>): Promise<unknown> {
	const victims = new Set(Array.from({ length: VICTIMS }, () => anyOf(members)));
	return Promise.all([...victims].map(fault));
}

export const FAULTS: Record<string, (cluster: Cluster, members: Member[]) => Promise<unknown>> = {
	"a node is killed": ({ nodes }) => bounce(anyOf(nodes)),
	"links drop": (_, members) => strike(members, dropLink),
	"PostgreSQL restarts": (cluster) => bouncePostgres(cluster, "SIGINT"),
	"clients crash": (_, members) => strike(members, crash),
	"Redis is killed": ({ redis }) => bounce(redis),
	"a node is stopped": ({ nodes }) => bounce(anyOf(nodes), "SIGTERM"),
	"PostgreSQL crashes": (cluster) => bouncePostgres(cluster),
};
