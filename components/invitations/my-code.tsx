import { formatSecureId, secureIdShareText } from "@alcove/protocol/secure-id";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import { useCopy } from "@/hooks/useCopy";
import { useValue } from "@/hooks/useValue";
import { ownInvitation } from "@/src/actions/invitations";
import { fromBase64 } from "@/src/crypto/bytes";
import { handOver } from "@/src/media/hand-over";
import { account } from "@/src/stores/account";
import { invitationLink } from "@/src/text/invitation";
import { radius, space } from "@/theme";
import { QrCode } from "./qr-code";

const PICTURE = { name: "Alcove invitation.png", mime: "image/png" };

export function MyCode(): ReactElement {
	const client = useClient();
	const device = useDevice();
	const copy = useCopy();
	const { displayName, secureId } = useValue(account);
	const link = invitationLink(ownInvitation(client));
	const drawing = useRef<Svg>(null);

	const shareLink = useAction(() =>
		device.sharing.shareText(`${secureIdShareText(secureId)}\n${link}`),
	);
	const sharePicture = useAction(async () => {
		const png = await new Promise<string>((resolve) => drawing.current?.toDataURL(resolve));
		const { plainFiles, otherApps, sodium } = device;
		await handOver(client.tasks, plainFiles, otherApps.share, PICTURE, [fromBase64(sodium, png)]);
	});

	return (
		<>
			<Card style={styles.card}>
				<View role="img" aria-label="Your QR code" style={styles.code}>
					<QrCode ref={drawing} text={link} />
				</View>
				<View style={styles.owner}>
					<Text variant="heading" centered numberOfLines={2}>
						{displayName}
					</Text>
					<Text variant="code" color="muted" centered selectable>
						{formatSecureId(secureId)}
					</Text>
				</View>
			</Card>
			<RowGroup note="Someone who scans this on your screen adds you and verifies your key in one step.">
				<Row label="Share link" icon="share" onPress={shareLink.run} />
				<Row label="Copy link" icon="link" onPress={() => copy(link)} />
				<Row label="Share as a picture" icon="image" onPress={sharePicture.run} />
			</RowGroup>
		</>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: "center", gap: space.lg, padding: space.xl },
	code: { overflow: "hidden", borderRadius: radius.md },
	owner: { gap: space.xxs, maxWidth: "100%" },
});
