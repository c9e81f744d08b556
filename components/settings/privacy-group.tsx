import type { ReactElement } from "react";
import { PrivacyRows } from "@/components/privacy/privacy-rows";
import { RowGroup } from "@/components/ui/row-group";
import { useProfiles } from "@/hooks/useProfiles";
import { RouteRow } from "./route-row";

export function PrivacyGroup(): ReactElement {
	const hasOthers = useProfiles().length > 1;
	return (
		<RowGroup label="Privacy" note={hasOthers ? "These apply to this profile only." : undefined}>
			<PrivacyRows />
			<RouteRow icon="ban" label="Blocked list" href="/settings/blocked" />
			<RouteRow icon="server" label="What the server can see" href="/settings/server" />
		</RowGroup>
	);
}
