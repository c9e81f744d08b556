import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useValue } from "@/hooks/useValue";
import { type ConnectionStatus, connectionStatus } from "@/src/stores/connection";
import { space, themedStyles } from "@/theme";

const TROUBLES: Partial<
	Record<ConnectionStatus, { icon: IconName; title: string; advice: string }>
> = {
	offline: { icon: "cloud-offline", title: "Offline", advice: "Messages will send later." },
	version_mismatch: {
		icon: "arrow-up-circle",
		title: "Update needed",
		advice: "This app and its server are different versions.",
	},
};

export function ConnectionBanner(): ReactElement | null {
	const styles = useStyles();
	const trouble = TROUBLES[useValue(connectionStatus)];
	if (!trouble) return null;
	return (
		<View accessible role="status" aria-live="polite" style={styles.strip}>
			<Icon name={trouble.icon} size="sm" color="warning" />
			<Text variant="detailStrong" color="warning">
				{trouble.title}
			</Text>
			<Text variant="detail" color="warning" centered>
				{trouble.advice}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	strip: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		columnGap: space.sm,
		padding: space.sm,
		backgroundColor: colors.warningSoft,
	},
}));
