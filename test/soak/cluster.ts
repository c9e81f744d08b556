import { randomInt } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { freePort, LOOPBACK, type Served } from "../harness/daemons/daemon";
import { startNode } from "../harness/daemons/node";
import { type Postgres, startPostgres } from "../harness/daemons/postgres";
import { startRedis } from "../harness/daemons/redis";

export interface Cluster {
	/** The load balancer's, which gives each connection to either node. */
	url: string;
	nodes: Served[];
	postgres: Postgres;
	redis: Served;
}

export function anyOf<Item>(items: Item[]): Item {
	return items[randomInt(items.length)] as Item;
}

export async function startCluster(): Promise<Cluster> {
	const [postgres, redis, port] = await Promise.all([startPostgres(), startRedis(), freePort()]);
	const settings = { DATABASE_URL: postgres.url, REDIS_URL: redis.url };
	const nodes = await Promise.all([startNode(settings), startNode(settings)]);

	const balancer = createServer({ noDelay: true }, (device) => {
		const node = connect({
			host: LOOPBACK,
			port: Number(new URL(anyOf(nodes).url).port),
			noDelay: true,
		});
		pipeline(device, node, device, () => device.destroy());
	});
	await once(balancer.listen(port, LOOPBACK), "listening");
	return { url: `http://${LOOPBACK}:${port}`, nodes, postgres, redis };
}

export function backUp({ postgres }: Cluster): Promise<unknown> {
	return postgres.run("pg_dump", "--format=custom", "--file=alcove.dump", "alcove");
}

/** The steps that docs/operating.md gives. */
export async function restore({ nodes, postgres }: Cluster): Promise<void> {
	await Promise.all(nodes.map((node) => node.kill("SIGTERM")));
	await postgres.run("dropdb", "--force", "alcove");
	await postgres.run("createdb", "alcove");
	await postgres.run("pg_restore", "--single-transaction", "--dbname=alcove", "alcove.dump");
	await Promise.all(nodes.map((node) => node.start()));
}
