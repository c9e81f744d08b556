import type { ReactElement } from "react";
import { BlockedList } from "@/components/settings/blocked-list";
import { Screen } from "@/components/ui/screen";

export default function BlockedRoute(): ReactElement {
	return (
		<Screen title="Blocked list">
			<BlockedList />
		</Screen>
	);
}
