import type { News } from "@alcove/protocol/mailbox";
import type { MessageKind } from "@alcove/protocol/messages";
import type { Generated, GeneratedAlways, Kysely } from "kysely";
import type { AttachmentsTable } from "../attachments/queries";
import type { CallRow, Party } from "../calls/tables";

/** The schema as the migrations leave it. */
export interface Tables {
	users: {
		id: Generated<string>;
		secure_id: string;
		display_name: string | null;
		avatar_key: string | null;
		public_key: string;
		contacts_only: Generated<boolean>;
		created_at: Generated<Date>;
	};
	sessions: { user_id: string; token_hash: string };
	generations: { origin: string; id: Generated<string> };
	challenges: { user_id: string; challenge: string; expires_at: Date };
	signed_prekeys: PrekeysTable;
	one_time_prekeys: PrekeysTable;
	push_tokens: { user_id: string; token: string; platform: "ios" | "android" };
	retired_blobs: { key: string };
	contacts: {
		owner_id: string;
		contact_id: string;
		blocked: Generated<boolean>;
		/** Null for someone who is blocked without being a contact. */
		added_at: Date | null;
	};
	conversations: ConversationsTable;
	memberships: MembershipsTable;
	messages: MessagesTable;
	attachments: AttachmentsTable;
	calls: CallRow & { channel_name: GeneratedAlways<string> };
	call_parties: Party;
	mailboxes: {
		user_id: string;
		last_position: Generated<number>;
		last_stamp: Generated<number>;
		acknowledged_position: Generated<number>;
		acknowledged_tag: Generated<number>;
	};
	/** An entry has either `news`, or a message's id and its envelope for this user. */
	mailbox_entries: {
		user_id: string;
		position: number;
		created_at: Generated<Date>;
		tag: number;
		message_id: string | null;
		envelope: Buffer | null;
		news: News | null;
	};
}

interface PrekeysTable {
	user_id: string;
	key_id: string;
	public_key: string;
	signature: string;
}

interface ConversationsTable {
	id: string;
	type: "direct" | "group";
	name: string | null;
	avatar_key: string | null;
	created_by: string | null;
	created_at: Generated<Date>;
	has_messages: Generated<boolean>;
	/** Raised by every change to a group. */
	epoch: Generated<number>;
}

interface MembershipsTable {
	conversation_id: string;
	user_id: string;
	role: Generated<"admin" | "member">;
	joined_at: Generated<Date>;
	seat: number | null;
	last_read_at: Date | null;
}

/** A tombstone has no content, and one for a message that never arrived has no stamp either. */
interface MessagesTable {
	id: string;
	conversation_id: string;
	sender_id: string;
	stamp: number | null;
	created_at: GeneratedAlways<Date>;
	deleted_for_all: Generated<boolean>;
	is_roster: true | null;
	kind: MessageKind | null;
	attachment_id: string | null;
	sender_key: string | null;
	nonce: string | null;
	/** With `positions`, the keys of this message's mailbox entries. */
	recipient_ids: Generated<string[]>;
	positions: Generated<string[]>;
	ciphertext: Buffer | null;
}

export type Db = Kysely<Tables>;
