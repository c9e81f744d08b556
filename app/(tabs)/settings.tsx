import type { ReactElement } from "react";
import { SecureIdCard } from "@/components/account/secure-id-card";
import { PrivacyRows } from "@/components/settings/privacy-rows";
import { LargeHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function SettingsRoute(): ReactElement {
	return (
		<Screen inTabs header={<LargeHeader title="Settings" />}>
			<SecureIdCard />
			<PrivacyRows />
		</Screen>
	);
}
