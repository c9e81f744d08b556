import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, themedStyles } from "@/theme";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
	/** A plain title, or a view that takes its place. */
	title: string | ReactElement;
	/** Replaces going back through the navigator. */
	onBack?: () => void;
	actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactElement {
	const styles = useStyles();
	const router = useRouter();

	// A screen opened by a link has nothing behind it.
	function goBack(): void {
		if (router.canGoBack()) router.back();
		else router.replace("/");
	}

	return (
		<View style={styles.bar}>
			<IconButton label="Back" icon="chevron-back" onPress={onBack ?? goBack} />
			<View style={styles.middle}>
				{typeof title === "string" ? (
					<Text role="heading" variant="strong" centered numberOfLines={1}>
						{title}
					</Text>
				) : (
					title
				)}
			</View>
			<View style={styles.actions}>{actions}</View>
		</View>
	);
}

/** The heading of a tab, which has nowhere to go back to. */
export function LargeHeader({
	title,
	actions,
}: {
	title: string;
	actions?: ReactNode;
}): ReactElement {
	const styles = useStyles();
	return (
		<View style={styles.large}>
			<Text role="heading" variant="title" numberOfLines={1} style={styles.middle}>
				{title}
			</Text>
			{actions}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.line,
	},
	large: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		minHeight: size.target + space.xl,
		paddingTop: space.sm,
		paddingStart: space.xl,
		paddingEnd: space.lg,
	},
	middle: { flex: 1, minWidth: 0 },
	actions: {
		flexDirection: "row",
		justifyContent: "flex-end",
		gap: space.xs,
		minWidth: size.target,
	},
}));
