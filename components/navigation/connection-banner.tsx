import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useValue } from "@/hooks/useValue";
import { type ConnectionStatus, connectionStatus, isThrottled } from "@/src/stores/connection";
import { space, themedStyles } from "@/theme";

const TROUBLES: Partial<
	Record<ConnectionStatus | "throttled", { icon: IconName; title: string; advice: string }>
> = {
	offline: { icon: "cloud-offline", title: "Offline", advice: "You can still write." },
	throttled: {
		icon: "hourglass",
		title: "Sending paused",
		advice: "You sent a lot at once. The rest will follow.",
	},
	version_mismatch: {
		icon: "arrow-up-circle",
		title: "Update needed",
		advice: "This app and its server are different versions.",
	},
};

export function ConnectionBanner(): ReactElement | null {
	const styles = useStyles();
	const status = useValue(connectionStatus);
	const isWaiting = useValue(isThrottled) && status === "online";
	const trouble = TROUBLES[isWaiting ? "throttled" : status];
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
