import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";

export function MyCodeButton(): ReactElement {
	const router = useRouter();
	return (
		<IconButton label="My QR code" icon="qr-code" onPress={() => router.navigate("/my-code")} />
	);
}
