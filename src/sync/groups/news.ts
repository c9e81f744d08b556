import type { GroupNews } from "@alcove/protocol/groups";
import type { Transaction } from "../../stores/engine/transaction";
import { expectEpoch } from "../../stores/missed-rosters";
import { proposals, settleProposal } from "../../stores/proposals";
import type { SyncContext } from "../context";
import { markSent } from "../outbox/outcomes";
import { stopWaiting } from "./admission";
import { adoptDeparture, adoptRoster } from "./adopt";
import { sendRosterCopy } from "./recovery";

export async function applyGroupNews(
	context: SyncContext,
	tx: Transaction,
	news: GroupNews,
): Promise<void> {
	const userId = context.identity.id;
	switch (news.type) {
		case "roster_stored": {
			const proposal = tx.get(proposals, news.messageId);
			if (!proposal) return;
			// This often beats the server's reply, and a copy must be kept for resends either way.
			await markSent(context, tx, proposal, news.stamp);
			settleProposal(tx, proposal.id, "stored");
			const origin = { ...proposal, authorId: userId, stamp: news.stamp };
			return adoptRoster(context, tx, origin, proposal.roster);
		}
		case "member_left":
			await adoptDeparture(context, tx, news);
			if (news.userId === userId) await stopWaiting(tx, news.groupId);
			else expectEpoch(tx, news.groupId, news.epoch);
			return;
		case "epoch_reached":
			return expectEpoch(tx, news.groupId, news.epoch);
		case "roster_wanted":
			return sendRosterCopy(context, tx, news.groupId, news.userId);
	}
}
