import type { CallResult } from "@alcove/protocol/calls";
import { inChunks } from "../support/lists";
import { liveValue, savedValue, shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";

const CALLS_PER_PAGE = 50;

export type LoggedCall = Omit<CallResult, "type">;

/** Numbered from 0, oldest first, so that a new call rewrites one page. */
const pages = shelf<LoggedCall[]>("call-log");

export const loggedCallCount = savedValue("loggedCallCount", 0);

/** The missed calls since the history was last looked at. */
export const unseenMissedIds = savedValue<string[]>("unseenMissedIds", []);

/** The newest part of the history, newest first. Null until a screen asks for it. */
export const shownCalls = liveValue<LoggedCall[] | null>("shownCalls", null);

/** The pages that hold the newest `count` calls, newest first. */
function pageIdsFor(tx: Transaction, count: number): string[] {
	const total = tx.value(loggedCallCount);
	const first = Math.floor(Math.max(total - count, 0) / CALLS_PER_PAGE);
	const end = Math.ceil(total / CALLS_PER_PAGE);
	return Array.from({ length: end - first }, (_, index) => `${end - 1 - index}`);
}

async function showNewest(tx: Transaction, count: number): Promise<void> {
	const loaded = await tx.readMany(pages, pageIdsFor(tx, count));
	tx.set(
		shownCalls,
		loaded.flatMap((page = []) => [...page].reverse()),
	);
}

export function showMoreCalls(tx: Transaction): Promise<void> {
	return showNewest(tx, (tx.value(shownCalls)?.length ?? 0) + CALLS_PER_PAGE);
}

async function replaceRecent(tx: Transaction, call: LoggedCall): Promise<boolean> {
	for (const pageId of pageIdsFor(tx, CALLS_PER_PAGE)) {
		const page = (await tx.read(pages, pageId)) ?? [];
		if (!page.some(({ callId }) => callId === call.callId)) continue;
		tx.write(
			pages,
			pageId,
			page.map((each) => (each.callId === call.callId ? call : each)),
		);
		return true;
	}
	return false;
}

/** Returns whether it is new. A group call that was missed and then joined keeps its one line. */
export async function logCall(tx: Transaction, call: LoggedCall): Promise<boolean> {
	const isNew = !(await replaceRecent(tx, call));
	if (isNew) {
		const total = tx.value(loggedCallCount);
		const pageId = `${Math.floor(total / CALLS_PER_PAGE)}`;
		tx.write(pages, pageId, [...((await tx.read(pages, pageId)) ?? []), call]);
		tx.set(loggedCallCount, total + 1);
	}
	const shown = tx.value(shownCalls);
	if (shown) await showNewest(tx, shown.length + Number(isNew));
	return isNew;
}

/** Erases one chat's calls, or with none named, all of them. */
export async function eraseCalls(tx: Transaction, conversationId?: string): Promise<void> {
	const pageIds = pageIdsFor(tx, Number.POSITIVE_INFINITY).reverse();
	const all = conversationId ? await tx.readMany(pages, pageIds) : [];
	const kept = all.flatMap((page = []) =>
		page.filter((call) => call.conversationId !== conversationId),
	);
	if (kept.length === tx.value(loggedCallCount)) return;

	const keptPages = inChunks(kept, CALLS_PER_PAGE);
	for (const [index, pageId] of pageIds.entries()) tx.write(pages, pageId, keptPages[index]);
	const isKept = (id: string): boolean => kept.some(({ callId }) => callId === id);
	tx.set(unseenMissedIds, tx.value(unseenMissedIds).filter(isKept));
	tx.set(loggedCallCount, kept.length);
	await showNewest(tx, CALLS_PER_PAGE);
}
