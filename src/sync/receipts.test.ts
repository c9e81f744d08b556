import type { Ticks } from "../stores/chats";
import { advance } from "./receipts";

test("what was kept between two absences isn't counted as missed", () => {
	const receipts = [
		["missed", 10],
		["missed", 12],
		["delivered", 9],
		["missed", 30],
		["missed", 31],
		["delivered", 29],
	] as const;
	const ticks = receipts.reduce<Ticks>(
		(before, [status, upTo]) =>
			advance(before, { type: "receipt", conversationId: "chat", userIds: [], status, upTo }),
		{ delivered: 0, read: 0 },
	);
	expect(ticks.missed).toEqual([
		[10, 12],
		[30, 31],
	]);
});
