import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function UnknownGroup(): ReactElement {
	return (
		<Screen title="Group info">
			<EmptyState
				icon="people"
				title="This group isn’t on this phone"
				message="Go back to see the chats that are."
			/>
		</Screen>
	);
}
