import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";

export function OtherWays(): ReactElement {
	const router = useRouter();
	return (
		<RowGroup>
			<LinkRow label="New group" icon="people" onPress={() => router.navigate("/new-group")} />
			<LinkRow label="Scan a code" icon="scan" onPress={() => router.navigate("/scan")} />
			<LinkRow label="My QR code" icon="qr-code" onPress={() => router.navigate("/my-code")} />
		</RowGroup>
	);
}
