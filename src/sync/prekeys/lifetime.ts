import { SESSION_LIFETIME_MS } from "../../crypto/session-list";
import type { OwnPrekey } from "../../stores/prekeys";

const ROTATE_AFTER_MS = 2 * 24 * 60 * 60 * 1000;
// Whoever claimed a prekey may go on naming it for as long as they use that session.
const KEEP_WITHDRAWN_MS = SESSION_LIFETIME_MS;
const MAX_HANDED_OUT = 1000;

export function currentSigned(keyring: OwnPrekey[], now: number): OwnPrekey | undefined {
	const newest = keyring.findLast(({ kind }) => kind === "signed");
	return newest && Math.abs(now - newest.createdAt) < ROTATE_AFTER_MS ? newest : undefined;
}

export function offeredOneTime(keyring: OwnPrekey[]): OwnPrekey[] {
	return keyring.filter(({ kind, isWithdrawn }) => kind === "one-time" && !isWithdrawn);
}

/** How many one-time prekeys to make. It is none until a fifth of the stock is gone. */
export function oneTimeShortfall(keyring: OwnPrekey[], stock: number): number {
	const missing = stock - offeredOneTime(keyring).length;
	return missing >= stock / 5 ? missing : 0;
}

/** Marks all but the keys that the server offers. */
export function withdrawing(keyring: OwnPrekey[], offeredIds: string[]): OwnPrekey[] {
	const marked = keyring.map((key) =>
		key.isWithdrawn || offeredIds.includes(key.id) ? key : { ...key, isWithdrawn: true },
	);
	const handedOut = marked.filter(({ kind, isWithdrawn }) => kind === "one-time" && isWithdrawn);
	const excess = new Set(handedOut.slice(0, -MAX_HANDED_OUT));
	return marked.filter((key) => !excess.has(key));
}

/** Keys are erased only at a moment when no mail waits, so time away can't cost a message. */
export function afterDraining(keyring: OwnPrekey[], now: number): OwnPrekey[] {
	return keyring
		.filter(({ drainedAt = now }) => now - drainedAt < KEEP_WITHDRAWN_MS)
		.map((key) => (key.isWithdrawn && !key.drainedAt ? { ...key, drainedAt: now } : key));
}
