import type { Message } from "@/src/stores/messages";

export interface Reactor {
	userId: string;
	emoji: string;
}

export function reactorsOf({ reactions = {} }: Message): Reactor[] {
	return Object.entries(reactions).flatMap(([userId, { emoji }]) =>
		emoji ? [{ userId, emoji }] : [],
	);
}
