const MAX_BATCHES_AT_ONCE = 4;
const MAX_BATCH_ENTRIES = 1024;
// Past this, other people's jobs go in another batch, so that Node and PostgreSQL work at once.
const ENOUGH_MAILBOXES = 48;

export interface Queued {
	/** The mailboxes to lock. Jobs that share one run in the order that they came. */
	userIds: string[];
	/** Rows that it both reads and writes. Jobs in one commit can't see each other's writes. */
	claims?: string[];
}

interface Batch<Job> {
	jobs: Job[];
	locked: Set<string>;
}

/**
 * Jobs that arrive while their mailboxes are busy share the next batch. No job waits on a timer,
 * and batches that run side by side have no mailbox in common, so they never wait for a lock.
 */
export class BatchQueue<Job extends Queued> {
	private readonly run: (batch: Job[]) => Promise<void>;
	private readonly running = new Set<Batch<Job>>();
	private waiting: Job[] = [];
	private isScheduled = false;

	/** `run` must not reject. */
	constructor(run: (batch: Job[]) => Promise<void>) {
		this.run = run;
	}

	add(job: Job): void {
		this.waiting.push(job);
		this.schedule();
	}

	private get canStart(): boolean {
		return this.waiting.length > 0 && this.running.size < MAX_BATCHES_AT_ONCE;
	}

	/** Lets the event loop finish reading the sockets that are ready, so that their jobs go together. */
	private schedule(): void {
		if (this.isScheduled || !this.canStart) return;
		this.isScheduled = true;
		setImmediate(() => {
			this.isScheduled = false;
			this.startBatches();
		});
	}

	private startBatches(): void {
		while (this.canStart) {
			const batch = this.takeBatch();
			if (batch.jobs.length === 0) return;
			this.running.add(batch);
			void this.run(batch.jobs).finally(() => {
				this.running.delete(batch);
				this.schedule();
			});
		}
	}

	private takeBatch(): Batch<Job> {
		const busy = new Set<string>();
		for (const { locked } of this.running) for (const userId of locked) busy.add(userId);

		const jobs: Job[] = [];
		const locked = new Set<string>();
		const claimed = new Set<string>();
		const isOutOfReach = (userId: string): boolean =>
			busy.has(userId) || (locked.size >= ENOUGH_MAILBOXES && !locked.has(userId));
		let entries = 0;
		this.waiting = this.waiting.filter((job) => {
			if (entries >= MAX_BATCH_ENTRIES) return true;
			const { userIds, claims = [] } = job;
			if (userIds.some(isOutOfReach) || claims.some((id) => claimed.has(id))) {
				for (const userId of userIds) busy.add(userId);
				return true;
			}
			for (const userId of userIds) locked.add(userId);
			for (const claim of claims) claimed.add(claim);
			entries += userIds.length;
			jobs.push(job);
			return false;
		});
		return { jobs, locked };
	}
}
