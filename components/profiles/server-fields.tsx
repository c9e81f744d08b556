import { type ReactElement, useState } from "react";
import { CodeScanner } from "@/components/invitations/code-scanner";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { refuseInput } from "@/src/errors";
import { teamLinkIn } from "@/src/text/server-address";
import type { ServerForm } from "./useServerForm";

const VERBATIM = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false } as const;

export function ServerFields({ form }: { form: ServerForm }): ReactElement {
	const { details, problems, edit } = form;
	const [isScanning, setScanning] = useState(false);

	function takeScan(text: string): void {
		edit(teamLinkIn(text) ?? refuseInput("That isn’t a team’s QR code."));
		setScanning(false);
	}

	if (isScanning) {
		return (
			<>
				<CodeScanner hint="Point the camera at your team’s QR code." onScan={takeScan} />
				<Button label="Type it instead" variant="secondary" onPress={() => setScanning(false)} />
			</>
		);
	}
	return (
		<>
			<TextField
				label="Server address"
				placeholder="chat.example.org"
				hint="Or paste your team’s link. The server will see your IP address once you go on."
				error={problems.address}
				value={details.address}
				onChangeText={(address) => edit({ address })}
				inputMode="url"
				{...VERBATIM}
			/>
			<TextField
				label="Join code"
				hint="Only if your team gave you one."
				error={problems.joinCode}
				value={details.joinCode}
				onChangeText={(joinCode) => edit({ joinCode })}
				maxLength={200}
				{...VERBATIM}
			/>
			<Button
				label="Scan a team’s QR code"
				icon="qr-code"
				variant="secondary"
				onPress={() => setScanning(true)}
			/>
		</>
	);
}
