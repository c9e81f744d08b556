import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import type { IMessage } from "react-native-gifted-chat";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import {
	showLatestMessages,
	showNewerMessages,
	showOlderMessages,
	stopFollowing,
} from "@/src/actions/timeline";
import type { Jump, Timeline } from "@/src/stores/timeline";

/** How far from the newest message a reader can be and still count as at the end. */
export const END_ZONE = 120;
/** Where on the screen a jump puts the top of its message, as a share of the list's height. */
const LANDING = { highlighted: 0.35, plain: 0.08 };

function edgesOf(view: View): Promise<{ top: number; bottom: number }> {
	return new Promise((resolve) =>
		view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
	);
}

interface Scrolling {
	listRef: RefObject<FlatList<IMessage> | null>;
	/** For the view around the list. */
	frameRef: RefObject<View | null>;
	/** For a view under the newest message, from which places in the list are measured. */
	endRef: RefObject<View | null>;
	listProps: {
		onLayout(event: LayoutChangeEvent): void;
		onContentSizeChange(width: number, height: number): void;
		onScroll(event: NativeScrollEvent): void;
	};
	isAtEnd: boolean;
	/** True until a far jump has landed, so that the wrong place is never drawn. */
	isHidden: boolean;
	/** The jump that has yet to land. Its row calls `land` once it is laid out. */
	pendingJump: Jump | undefined;
	land(row: View): void;
	goToEnd(): void;
}

/** Moves the timeline along with the list, and the list to where the timeline jumps. */
export function useScrolling(
	conversationId: string,
	{ hasOlder, hasNewer, heldFrom, items }: Timeline,
	jump: Jump | undefined,
): Scrolling {
	const client = useClient();
	const listRef = useRef<FlatList<IMessage>>(null);
	const frameRef = useRef<View>(null);
	const endRef = useRef<View>(null);
	// The list is inverted: its offset is zero at the newest message.
	const metrics = useRef({ offset: 0, viewport: 0, content: 0 });
	const [isScrolledAway, setScrolledAway] = useState(false);
	const [landedSerial, setLandedSerial] = useState(0);
	const isPending = jump?.serial !== landedSerial && items.some(({ key }) => key === jump?.key);
	const pendingJump = isPending ? jump : undefined;
	const isHidden = isPending && (hasNewer || !jump?.isHighlighted);
	const isAtEnd = !isScrolledAway && !hasNewer && !isPending;

	const turn = useAction((show: typeof showOlderMessages) => show(client, conversationId));
	const keepPlace = useEffectEvent(() => {
		if (isAtEnd === (heldFrom === null)) return;
		const change = isAtEnd ? showLatestMessages : stopFollowing;
		client.tasks.detach("keeping the reader's place", change(client, conversationId));
	});
	useEffect(() => keepPlace(), [isAtEnd]);

	function measure(change: Partial<typeof metrics.current>): void {
		const { offset, viewport, content } = Object.assign(metrics.current, change);
		if (isPending || viewport === 0 || content === 0) return;
		const ahead = offset > END_ZONE ? viewport : END_ZONE;
		if (hasNewer && change.offset !== undefined && offset < viewport) turn.run(showNewerMessages);
		else if (hasOlder && content - viewport - offset < ahead) turn.run(showOlderMessages);
	}

	function scrollTo(offset: number): void {
		listRef.current?.scrollToOffset({ offset, animated: false });
		setScrolledAway(offset > END_ZONE);
	}

	const goToEnd = useAction(async () => {
		if (isAtEnd && heldFrom === null && metrics.current.offset === 0) return;
		if (heldFrom !== null) await showLatestMessages(client, conversationId);
		metrics.current.offset = 0;
		scrollTo(0);
	});

	return {
		listRef,
		frameRef,
		endRef,
		listProps: {
			onLayout: ({ nativeEvent }) => measure({ viewport: nativeEvent.layout.height }),
			onContentSizeChange: (_width, content) => measure({ content }),
			onScroll({ contentOffset: { y: offset }, contentSize }) {
				// At exactly zero a browser would stay there as newer messages are added, and skip them.
				if (hasNewer && offset === 0 && !isPending) return scrollTo(1);
				setScrolledAway(offset > END_ZONE);
				measure({ offset, content: contentSize.height });
			},
		},
		isAtEnd,
		isHidden,
		pendingJump,
		async land(row) {
			if (!pendingJump || !endRef.current || !frameRef.current) return;
			const [target, end, frame] = await Promise.all([
				edgesOf(row),
				edgesOf(endRef.current),
				edgesOf(frameRef.current),
			]);
			const share = pendingJump.isHighlighted ? LANDING.highlighted : LANDING.plain;
			const roomBelow = (frame.bottom - frame.top) * (1 - share);
			scrollTo(Math.max(0, end.bottom - target.top - roomBelow));
			setLandedSerial(pendingJump.serial);
		},
		goToEnd: goToEnd.run,
	};
}
