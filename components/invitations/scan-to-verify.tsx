import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useClient } from "@/contexts/client";
import { useFeedback } from "@/contexts/feedback";
import { verifyByScan } from "@/src/actions/invitations";
import { nameOf, type Person } from "@/src/stores/people";
import { scannedInvitation } from "@/src/text/invitation";
import { CodeScanner } from "./code-scanner";

export function ScanToVerify({ person }: { person: Person }): ReactElement {
	const client = useClient();
	const router = useRouter();
	const { toast } = useFeedback();

	async function verify(text: string): Promise<void> {
		await verifyByScan(client, person, scannedInvitation(text));
		router.dismissTo(`/contact/${person.id}`);
		toast("The code matches");
	}

	return (
		<CodeScanner
			hint={`Ask ${nameOf(person)} to open their QR code from Chats, and point the camera at it.`}
			onScan={verify}
		/>
	);
}
