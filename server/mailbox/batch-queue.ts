const MAX_BATCHES_AT_ONCE = 3;
const MAX_BATCH_JOBS = 256;
const MAX_BATCH_ENTRIES = 2048;

export interface Queued {
	/** The mailboxes to lock. Jobs that share one run in the order that they came. */
	userIds: string[];
	/** Rows that it both reads and writes. Jobs in one commit can't see each other's writes. */
	claims?: string[];
}

/**
 * Jobs that arrive while their mailboxes are busy share the next batch. No job waits on a timer,
 * and batches that run side by side have no mailbox in common, so they never wait for a lock.
 */
export class BatchQueue<Job extends Queued> {
	private readonly run: (batch: Job[]) => Promise<void>;
	private readonly running = new Set<Job[]>();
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
			if (batch.length === 0) return;
			this.running.add(batch);
			void this.run(batch).finally(() => {
				this.running.delete(batch);
				this.schedule();
			});
		}
	}

	private takeBatch(): Job[] {
		const busy = new Set<string>();
		const occupy = ({ userIds }: Job): void => {
			for (const userId of userIds) busy.add(userId);
		};
		for (const batch of this.running) batch.forEach(occupy);

		const batch: Job[] = [];
		const claimed = new Set<string>();
		let entries = 0;
		this.waiting = this.waiting.filter((job) => {
			if (batch.length === MAX_BATCH_JOBS || entries >= MAX_BATCH_ENTRIES) return true;
			const { userIds, claims = [] } = job;
			if (userIds.some((id) => busy.has(id)) || claims.some((id) => claimed.has(id))) {
				occupy(job);
				return true;
			}
			for (const claim of claims) claimed.add(claim);
			entries += userIds.length;
			batch.push(job);
			return false;
		});
		return batch;
	}
}
