import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { LargeHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function CallsRoute(): ReactElement {
	return (
		<Screen inTabs header={<LargeHeader title="Calls" />}>
			<EmptyState
				icon="call"
				title="No calls yet"
				message="This version of Alcove can’t make calls. Send a message from Chats instead."
			/>
		</Screen>
	);
}
