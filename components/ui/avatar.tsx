import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { avatarSize, radius, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { initialsOf } from "./initials";
import { Text } from "./text";

export interface AvatarProps {
	/** With no name and no picture, a figure stands in. */
	name: string;
	figure?: IconName;
	uri?: string | null;
	size?: keyof typeof avatarSize;
}

export function Avatar({ name, figure = "person", uri, size = "md" }: AvatarProps): ReactElement {
	const styles = useStyles();
	const side = avatarSize[size];
	const initials = initialsOf(name);
	return (
		<View aria-hidden style={[styles.disc, { width: side, height: side }]}>
			{initials ? (
				<Text
					variant="strong"
					allowFontScaling={false}
					style={{ fontSize: side * 0.36, lineHeight: side }}
				>
					{initials}
				</Text>
			) : (
				<Icon name={figure} size={size} color="muted" />
			)}
			{/* The default cache would leave the picture on disk unsealed. */}
			{uri ? (
				<Image
					source={{ uri }}
					cachePolicy="memory"
					accessibilityLabel=""
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	disc: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: radius.pill,
		backgroundColor: colors.fill,
	},
}));
