import type { ReactElement } from "react";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useChatTitle } from "@/hooks/useChatTitle";
import { type ChatActionsProps, useChatActions } from "./useChatActions";

export function ChatMenu(props: ChatActionsProps): ReactElement {
	const title = useChatTitle(props.conversationId);
	const actions = useChatActions(props);
	const close = (): void => props.onPrompt(undefined);
	return (
		<Sheet title={title} onClose={close}>
			<RowGroup>
				{actions.map(({ run, ...row }) => (
					<Row
						key={row.label}
						{...row}
						onPress={() => {
							close();
							run();
						}}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
