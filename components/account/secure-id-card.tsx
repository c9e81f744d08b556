import { formatSecureId, secureIdShareText } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import { useCopy } from "@/hooks/useCopy";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";
import { space } from "@/theme";

export function SecureIdCard(): ReactElement {
	const { sharing } = useDevice();
	const { secureId } = useValue(account);
	const copy = useCopy();
	const share = useAction(() => sharing.shareText(secureIdShareText(secureId)));
	return (
		<Card>
			<Text variant="label" color="muted" centered>
				Your Secure ID
			</Text>
			<Text variant="code" centered selectable>
				{formatSecureId(secureId)}
			</Text>
			<View style={styles.buttons}>
				<Button
					label="Copy"
					icon="copy"
					variant="secondary"
					size="sm"
					onPress={() => copy(formatSecureId(secureId))}
					style={styles.button}
				/>
				<Button
					label="Share"
					icon="share"
					variant="secondary"
					size="sm"
					onPress={share.run}
					style={styles.button}
				/>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	button: { flexGrow: 1 },
});
