import type { ReactElement } from "react";
import { Credits } from "@/components/settings/credits";
import { Screen } from "@/components/ui/screen";

export default function CreditsRoute(): ReactElement {
	return (
		<Screen title="Credits">
			<Credits />
		</Screen>
	);
}
