import type { Feature } from "../feature";
import { expireMessages } from "./expiry";
import { dropConfirmed, dueForReview, reviewMessages } from "./queries";

const TIME_PER_SWEEP_MS = 45_000;

export const retention: Feature = {
	async sweep(services, stopping) {
		const { database } = services;
		const deadline = performance.now() + TIME_PER_SWEEP_MS;
		while (!stopping.aborted && performance.now() < deadline) {
			const dropped = await database.transact(({ db }) => dropConfirmed(db));
			const due = await dueForReview(database.db);
			if (!dropped && due.length === 0) return;
			await expireMessages(services, due);
			await database.transact(({ db }) => reviewMessages(db, due));
		}
	},
};
