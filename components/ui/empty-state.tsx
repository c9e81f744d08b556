import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const NICHE_WIDTH = 84;

interface EmptyStateProps {
	icon: IconName;
	title: string;
	message?: string;
	/** What to do next, usually a button. */
	children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
	const styles = useStyles();
	return (
		<View style={styles.area}>
			<View style={styles.niche}>
				<Icon name={icon} size="xl" />
			</View>
			<Text variant="heading" centered style={styles.words}>
				{title}
			</Text>
			{message ? (
				<Text variant="detail" color="muted" centered style={styles.words}>
					{message}
				</Text>
			) : null}
			{children ? <View style={styles.next}>{children}</View> : null}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	area: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.md,
		paddingHorizontal: space.lg,
		paddingVertical: space.xxl,
	},
	niche: {
		alignItems: "center",
		justifyContent: "center",
		width: NICHE_WIDTH,
		height: NICHE_WIDTH * 1.2,
		marginBottom: space.sm,
		paddingTop: space.md,
		borderRadius: radius.md,
		borderTopLeftRadius: NICHE_WIDTH / 2,
		borderTopRightRadius: NICHE_WIDTH / 2,
		backgroundColor: colors.fill,
	},
	next: { marginTop: space.sm },
	words: { width: "100%", maxWidth: 290 },
}));
