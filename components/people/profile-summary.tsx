import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { nameOf, type Person } from "@/src/stores/people";
import { space } from "@/theme";
import { PersonAvatar } from "./person-avatar";

interface ProfileSummaryProps {
	profile: Person["profile"];
	size: "md" | "lg";
}

/** A picture and a name, over the Secure ID that tells namesakes apart. */
export function ProfileSummary({ profile, size }: ProfileSummaryProps): ReactElement {
	const isLarge = size === "lg";
	return (
		<View style={styles.summary}>
			<PersonAvatar profile={profile} size={size} />
			<View style={styles.words}>
				<Text
					role="heading"
					variant={isLarge ? "heading" : "strong"}
					numberOfLines={isLarge ? undefined : 1}
				>
					{nameOf({ profile })}
				</Text>
				{profile && (
					<Text variant={isLarge ? "detail" : "caption"} color="muted" numberOfLines={1}>
						{formatSecureId(profile.secureId)}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: space.md, maxWidth: "100%" },
	words: { flexShrink: 1 },
});
