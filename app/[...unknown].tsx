import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

// The router's own page for this is drawn outside the root layout, and so outside the lock.
export default function UnknownRoute(): ReactElement {
	return (
		<Screen title="Link">
			<EmptyState
				icon="link"
				title="Alcove can’t open this link"
				message="It may be incomplete, or meant for a newer version."
			/>
		</Screen>
	);
}
