import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";

export function StartupNotice({ isTooNew }: { isTooNew: boolean }): ReactElement {
	return (
		<Screen>
			{isTooNew ? (
				<EmptyState
					icon="arrow-up-circle"
					title="Update Alcove"
					message="A newer version of Alcove has been used on this phone. Nothing was changed, and everything opens again once you update."
				/>
			) : (
				<EmptyState
					icon="key"
					title="Waiting for this phone’s storage"
					message="Alcove can’t read your keys yet, and keeps trying. Nothing was changed. If this lasts, restart the phone."
				>
					<Spinner />
				</EmptyState>
			)}
		</Screen>
	);
}
