import type { CallKind, CallOutcome, CallView } from "@alcove/protocol/calls";

export interface CallRow {
	id: string;
	conversation_id: string;
	kind: CallKind;
	started_by: string;
	state: CallView["state"];
	started_at: Date;
	ended_at: Date | null;
	stamp: number;
	last_seat: number;
}

/** One person's part in a call. */
export interface Party {
	call_id: string;
	user_id: string;
	/** Someone "shielded" blocks the caller. They aren't rung, but the call waits as if they were. */
	status: "ringing" | "shielded" | "joined" | "out";
	/** When the ringing stops, or when a participant who has gone quiet loses their seat. */
	due_at: Date | null;
	/** Null for someone who never joined. */
	seat: number | null;
	has_camera: boolean;
	talking_since: Date | null;
	duration_ms: number;
	outcome: CallOutcome | null;
}

export interface Call extends CallRow {
	parties: Party[];
}
