import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { MyCode } from "@/components/invitations/my-code";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";

export default function MyCodeRoute(): ReactElement {
	const router = useRouter();
	return (
		<Screen
			title="My QR code"
			footer={<Button label="Scan a code" icon="scan" onPress={() => router.navigate("/scan")} />}
		>
			<MyCode />
		</Screen>
	);
}
