import { accounts } from "./accounts/feature";
import { attachments } from "./attachments/feature";
import { retiredBlobs } from "./blobs/retirement";
import { calls } from "./calls/feature";
import { contacts } from "./contacts/feature";
import { conversations } from "./conversations/feature";
import type { Feature } from "./feature";
import { groups } from "./groups/feature";
import { mailbox } from "./mailbox/feature";
import { messages } from "./messages/feature";
import { operations } from "./operations/feature";
import { prekeys } from "./prekeys/feature";
import { profiles } from "./profiles/feature";
import { receipts } from "./receipts/feature";
import { resends } from "./resends/feature";
import { retention } from "./retention/feature";

/** Hooks run in this order, and the first refusal of a send is the one that its sender gets. */
export const FEATURES: readonly Feature[] = [
	mailbox,
	accounts,
	profiles,
	prekeys,
	contacts,
	calls,
	groups,
	conversations,
	messages,
	attachments,
	receipts,
	resends,
	retiredBlobs,
	retention,
	operations,
];
