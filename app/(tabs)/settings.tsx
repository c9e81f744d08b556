import type { ReactElement } from "react";
import { SecureIdCard } from "@/components/account/secure-id-card";
import { RelayRow } from "@/components/calls/relay-row";
import { AboutGroup } from "@/components/settings/about-group";
import { AccountEndGroup } from "@/components/settings/account-end-group";
import { LockGroup } from "@/components/settings/lock-group";
import { NotificationsGroup } from "@/components/settings/notifications-group";
import { PrivacyGroup } from "@/components/settings/privacy-group";
import { ProfileGroup } from "@/components/settings/profile-group";
import { LargeHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export default function SettingsRoute(): ReactElement {
	return (
		<Screen inTabs header={<LargeHeader title="Settings" />}>
			<ProfileGroup />
			<SecureIdCard />
			<LockGroup />
			<NotificationsGroup />
			<PrivacyGroup />
			<RelayRow />
			<AboutGroup />
			<AccountEndGroup />
		</Screen>
	);
}
