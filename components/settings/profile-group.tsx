import type { ReactElement } from "react";
import { PersonAvatar } from "@/components/people/person-avatar";
import { RowGroup } from "@/components/ui/row-group";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";
import { RouteRow } from "./route-row";

export function ProfileGroup(): ReactElement {
	const own = useValue(account);
	return (
		<RowGroup>
			<RouteRow
				leading={<PersonAvatar profile={own} size="lg" />}
				label={own.displayName ?? ""}
				detail="Edit profile"
				href="/settings/profile"
			/>
			<RouteRow icon="qr-code" label="My QR code" href="/my-code" />
			<RouteRow icon="moon" label="Label and quiet hours" href="/profiles/options" />
		</RowGroup>
	);
}
