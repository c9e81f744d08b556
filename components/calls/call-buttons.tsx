import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { CALL_NAMES } from "@/src/calls/wording";
import { CALL_ICONS } from "./call-icons";
import { CallStarter } from "./call-starter";
import { useIsCallable } from "./useIsCallable";

const KINDS = ["voice", "video"] as const;

/** For a conversation's header. */
export function CallButtons({ conversationId }: { conversationId: string }): ReactElement | null {
	const isOnline = useIsOnline();
	if (!useIsCallable(conversationId)) return null;
	return (
		<CallStarter>
			{(start) =>
				KINDS.map((kind) => (
					<IconButton
						key={kind}
						label={CALL_NAMES[kind]}
						icon={CALL_ICONS[kind]}
						disabled={!isOnline}
						onPress={() => start({ conversationId, kind })}
					/>
				))
			}
		</CallStarter>
	);
}
