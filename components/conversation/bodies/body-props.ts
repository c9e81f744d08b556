import type { Message } from "@/src/stores/messages";

export interface BodyProps {
	message: Message;
	/** Own bubbles are ink; the others are card grey. */
	isOwn: boolean;
	/** For parts that take touches themselves, and so hide a long press from the bubble. */
	onLongPress: () => void;
}
