import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OpenedInvitation } from "@/components/invitations/opened-invitation";
import { Screen } from "@/components/ui/screen";

export default function InvitationRoute(): ReactElement {
	const params = useLocalSearchParams();
	return (
		<Screen title="Invitation">
			<OpenedInvitation key={JSON.stringify(params)} params={params} />
		</Screen>
	);
}
