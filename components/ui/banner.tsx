import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
	neutral: { surface: "card", content: "text" },
	warning: { surface: "warningSoft", content: "warning" },
	danger: { surface: "dangerSoft", content: "danger" },
} as const;

interface BannerProps {
	icon: IconName;
	title: string;
	message?: string;
	tone?: keyof typeof TONES;
	/** Buttons, laid side by side under the words. */
	children?: ReactNode;
}

export function Banner({
	icon,
	title,
	message,
	tone = "neutral",
	children,
}: BannerProps): ReactElement {
	const { colors } = useTheme();
	const { surface, content } = TONES[tone];
	return (
		<View aria-live="polite" style={[styles.banner, { backgroundColor: colors[surface] }]}>
			<View style={styles.top}>
				<Icon name={icon} color={content} />
				<View style={styles.words}>
					<Text variant="detailStrong" color={content}>
						{title}
					</Text>
					{message ? (
						<Text variant="detail" color={content}>
							{message}
						</Text>
					) : null}
				</View>
			</View>
			{children ? <View style={styles.buttons}>{children}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { gap: space.md, padding: space.lg, borderRadius: radius.card },
	top: { flexDirection: "row", gap: space.md },
	words: { flex: 1, minWidth: 0, gap: space.xxs },
	buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
});
