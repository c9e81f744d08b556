import { messageNew, messageReceipt } from "@alcove/protocol/mailbox";
import type { Logger } from "pino";
import type { Database } from "../db/database";
import type { Db } from "../db/tables";
import type { Transaction } from "../db/transaction";
import type { Limits } from "../limits/limits";
import { Refusal } from "../refusal";
import type { Sockets } from "../transport/sockets";
import { BatchQueue, type Queued } from "./batch-queue";
import { Commit } from "./commit";
import { entriesAsJson } from "./json";

/** The second half of shared work. It returns a refusal, if any, before it writes anything. */
export type Decision<Result> = (commit: Commit) => Result | Refusal;

interface SharedWork<Result> extends Queued {
	/** Reads, behind the locks, and writes nothing. If its commit fails, it may run again. */
	prepare(transaction: Transaction): Promise<Decision<Result>>;
}

interface Job extends SharedWork<unknown> {
	resolve(result: unknown): void;
	reject(error: unknown): void;
}

/** Runs the transactions that append to mailboxes, and tells their owners after COMMIT. */
export class PostOffice {
	private readonly database: Database;
	private readonly sockets: Sockets;
	private readonly limits: Limits;
	private readonly log: Logger;
	private readonly queue = new BatchQueue<Job>((jobs) => this.commitTogether(jobs));

	constructor(database: Database, sockets: Sockets, limits: Limits, log: Logger) {
		this.database = database;
		this.sockets = sockets;
		this.limits = limits;
		this.log = log;
	}

	/** For frequent work. A commit takes two round trips, however many share it. */
	share<Result>({ userIds, claims, prepare }: SharedWork<Result>): Promise<Result> {
		return new Promise((resolve, reject) => {
			this.queue.add({ userIds, claims, prepare, resolve, reject });
		});
	}

	/**
	 * For all other work: a transaction of its own, rolled back if it throws. `whom` is asked again
	 * once the mailboxes are locked, so the work gets a list that is current.
	 */
	async transact<Result>(
		whom: (db: Db) => Promise<string[]>,
		work: (commit: Commit, userIds: string[]) => Promise<Result>,
	): Promise<Result> {
		const done = await this.database.transact(async (transaction) => {
			const locked = new Set(await whom(transaction.db));
			const commit = await Commit.open(transaction, locked, this.limits);
			const userIds = await whom(transaction.db);
			if (!userIds.every((userId) => locked.has(userId))) return undefined;
			const result = await work(commit, userIds);
			commit.save();
			return { commit, result };
		});
		if (!done) return this.transact(whom, work);
		this.announce(done.commit);
		await this.followUp(done.commit.followUps);
		return done.result;
	}

	private async commitTogether(jobs: Job[]): Promise<void> {
		let reachedDatabase = false;
		try {
			const { commit, results } = await this.database.transact(async (transaction) => {
				reachedDatabase = true;
				const [commit, decisions] = await Promise.all([
					Commit.open(transaction, new Set(jobs.flatMap((job) => job.userIds)), this.limits),
					Promise.all(jobs.map((job) => job.prepare(transaction))),
				]);
				const results = decisions.map((decide) => ({
					result: decide(commit),
					followUps: commit.followUps.splice(0),
				}));
				commit.save();
				return { commit, results };
			});
			this.announce(commit);
			for (const [index, job] of jobs.entries()) {
				const { result, followUps = [] } = results[index] ?? {};
				if (result instanceof Refusal) job.reject(result);
				else if (followUps.length === 0) job.resolve(result);
				// A slow follow-up, such as deleting a file, holds up only the job that asked for it.
				else void this.followUp(followUps).then(() => job.resolve(result));
			}
		} catch (error) {
			if (reachedDatabase && jobs.length > 1) await this.commitInHalves(jobs);
			else for (const job of jobs) job.reject(error);
		}
	}

	/** Narrows a failure down to the job that caused it. */
	private async commitInHalves(jobs: Job[]): Promise<void> {
		const middle = Math.ceil(jobs.length / 2);
		await this.commitTogether(jobs.slice(0, middle));
		await this.commitTogether(jobs.slice(middle));
	}

	private announce({ appended }: Commit): void {
		for (const [userId, entries] of appended) {
			const onlyReceipts = entries.every((entry) => entry.type === "receipt");
			const event = onlyReceipts ? messageReceipt : messageNew;
			this.sockets.emitJson([userId], event, entriesAsJson(entries));
		}
	}

	private async followUp(followUps: Commit["followUps"]): Promise<void> {
		for (const followUp of followUps) {
			try {
				await followUp();
			} catch (error) {
				this.log.error({ error, during: "follow-up" }, "failed");
			}
		}
	}
}
