import { type News, news as newsSchema, type PlacedEntry } from "@alcove/protocol/mailbox";
import type { Receipt } from "@alcove/protocol/messages";
import { applyCallResult } from "../../calls/results";
import { AppError, hasCode } from "../../errors";
import { mailboxCursor } from "../../stores/connection";
import type { Reader } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { people } from "../../stores/people";
import { preloadPlaces } from "../../stores/places";
import { privacy } from "../../stores/privacy";
import { mapYielding, startPacing } from "../../support/yielding";
import type { SyncContext } from "../context";
import { fetchProfiles, rememberProfiles, replaceProfile } from "../directory";
import { applyGroupNews } from "../groups/news";
import { applyReceipt } from "../receipts";
import { answerResendRequest } from "../resends/answer";
import { noteConfirmation } from "../resends/copies";
import { originOf } from "./claim";
import { markUnreadable, showGap } from "./placeholders";
import { receiveMessage } from "./receive-message";

function profilesNeededBy(reader: Reader, news: News): string[] {
	if ("senderId" in news) return reader.get(people, news.senderId) ? [] : [news.senderId];
	if (news.type === "call" && news.outcome === "missed") {
		return reader.get(people, news.startedBy) ? [] : [news.startedBy];
	}
	if (news.type === "profile_changed") return reader.get(people, news.userId) ? [news.userId] : [];
	if (news.type === "epoch_reached") return news.newcomerIds;
	return [];
}

async function takeReceipt(tx: Transaction, receipt: Receipt): Promise<void> {
	await noteConfirmation(tx, receipt);
	const isHidden = receipt.status === "read" && !tx.value(privacy).readReceipts;
	applyReceipt(tx, isHidden ? { ...receipt, status: "delivered" } : receipt);
}

async function applyNews(
	context: SyncContext,
	tx: Transaction,
	news: News | undefined,
): Promise<void> {
	if (!news) throw new AppError("bad_response");
	switch (news.type) {
		case "message":
			return receiveMessage(context, tx, news);
		case "gap":
			return showGap(context, tx, news);
		case "resend_wanted":
			return answerResendRequest(context, tx, news);
		case "receipt":
			return takeReceipt(tx, news);
		case "epoch_reached":
		case "roster_stored":
		case "member_left":
		case "roster_wanted":
			return applyGroupNews(context, tx, news);
		case "call":
			return applyCallResult(context, tx, news);
		case "account_deleted":
			return replaceProfile(tx, news.userId, null);
		case "profile_changed":
		case "erased":
			return;
	}
}

/** Stores consecutive entries and the cursor behind them in one write. */
export async function storeEntries(context: SyncContext, entries: PlacedEntry[]): Promise<void> {
	const { store, clock, log } = context;
	const checked = await mapYielding(clock, entries, (entry) => ({
		entry,
		news: newsSchema.safeParse(entry).data,
	}));
	const allNews = checked.flatMap(({ news }) => news ?? []);
	const profiles = await fetchProfiles(
		context,
		allNews.flatMap((news) => profilesNeededBy(store, news)),
	);

	await store.transact(async (tx) => {
		await rememberProfiles(context, tx, profiles);
		await preloadPlaces(tx, allNews.filter((news) => news.type === "message").map(originOf));
		const pace = startPacing(clock);
		for (const { entry, news } of checked) {
			await pace();
			try {
				await tx.allOrNothing(() => applyNews(context, tx, news));
			} catch (error) {
				// A bad entry must not block those behind it, but a bad disk must not lose a good one.
				if (hasCode(error, "storage_failed", "store_damaged")) throw error;
				log.warn("a mailbox entry was set aside", error);
				await markUnreadable(context, tx, entry);
			}
			tx.set(mailboxCursor, { position: entry.position, tag: entry.tag });
		}
	});
}
