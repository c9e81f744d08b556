import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ProfileSummary } from "@/components/people/profile-summary";
import { Header } from "@/components/ui/header";
import { Touchable } from "@/components/ui/touchable";
import { nameOf, type Person } from "@/src/stores/people";
import { size } from "@/theme";

interface ConversationHeaderProps {
	peer: Person | undefined;
	onShowInfo: () => void;
}

export function ConversationHeader({ peer, onShowInfo }: ConversationHeaderProps): ReactElement {
	return (
		<Header
			title={
				<Touchable
					aria-label="Contact info"
					accessibilityHint={nameOf(peer)}
					onPress={onShowInfo}
					style={styles.title}
				>
					<ProfileSummary profile={peer?.profile ?? null} size="md" />
				</Touchable>
			}
		/>
	);
}

const styles = StyleSheet.create({
	title: { alignItems: "center", justifyContent: "center", minHeight: size.target },
});
