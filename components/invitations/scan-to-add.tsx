import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useClient } from "@/contexts/client";
import { useFeedback } from "@/contexts/feedback";
import { useEnterChat } from "@/hooks/useEnterChat";
import { addByScan, isForThisServer } from "@/src/actions/invitations";
import { invitationPath, scannedInvitation } from "@/src/text/invitation";
import { CodeScanner } from "./code-scanner";

export function ScanToAdd(): ReactElement {
	const client = useClient();
	const router = useRouter();
	const { toast } = useFeedback();
	const enterChat = useEnterChat();

	async function add(text: string): Promise<void> {
		const invitation = scannedInvitation(text);
		if (!isForThisServer(client, invitation)) return router.replace(invitationPath(invitation));
		enterChat(await addByScan(client, invitation));
		toast("Added and verified");
	}

	return (
		<CodeScanner
			hint="Ask them to open their QR code from Chats, and point the camera at it."
			onScan={add}
		/>
	);
}
