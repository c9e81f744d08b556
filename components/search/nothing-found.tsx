import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";

export function NothingFound(): ReactElement {
	return (
		<EmptyState
			icon="search"
			title="Nothing found"
			message="Check the spelling, or try fewer words."
		/>
	);
}
