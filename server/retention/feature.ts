import type { Feature } from "../feature";
import { dropConfirmed, reviewMessages } from "./queries";

const TIME_PER_SWEEP_MS = 45_000;

export const retention: Feature = {
	async sweep({ database, settings }, stopping) {
		const deadline = performance.now() + TIME_PER_SWEEP_MS;
		while (!stopping.aborted && performance.now() < deadline) {
			const dropped = await database.transact(({ db }) => dropConfirmed(db));
			const reviewed = await database.transact(({ db }) => reviewMessages(db, settings.expiryDays));
			if (!dropped && !reviewed) return;
		}
	},
};
