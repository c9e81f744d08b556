import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { EndedCall } from "@/src/stores/calls";
import { CallFrame } from "./call-frame";
import { Portrait } from "./portrait";

export function EndedScreen({ conversationId, reason }: EndedCall): ReactElement {
	const { calls } = useClient();
	const title = reason?.title ?? "Call ended";
	useAnnouncement(title);
	return (
		<CallFrame
			glow="faint"
			footer={<Button label="Close" onPress={() => calls.showEnding(null)} />}
		>
			<Portrait conversationId={conversationId}>
				<Text role="status" variant="strong" centered>
					{title}
				</Text>
				{reason?.advice ? (
					<Text variant="detail" color="muted" centered>
						{reason.advice}
					</Text>
				) : null}
			</Portrait>
		</CallFrame>
	);
}
