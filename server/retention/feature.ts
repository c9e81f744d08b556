import type { Feature } from "../feature";
import { dropConfirmed, reviewMessages } from "./queries";

const TIME_PER_SWEEP_MS = 5000;

export const retention: Feature = {
	async sweep({ database, settings }) {
		const deadline = performance.now() + TIME_PER_SWEEP_MS;
		for (let hasMore = true; hasMore && performance.now() < deadline;) {
			const dropped = await database.transact(({ db }) => dropConfirmed(db));
			const reviewed = await database.transact(({ db }) => reviewMessages(db, settings.expiryDays));
			hasMore = dropped || reviewed;
		}
	},
};
