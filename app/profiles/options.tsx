import type { ReactElement } from "react";
import { ProfileOptions } from "@/components/profiles/profile-options";
import { Screen } from "@/components/ui/screen";

export default function ProfileOptionsRoute(): ReactElement {
	return (
		<Screen title="Label and quiet hours">
			<ProfileOptions />
		</Screen>
	);
}
