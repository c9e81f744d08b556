import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, size as sizes, space, useTheme } from "@/theme";
import { type ButtonVariant, buttonVariants } from "./button-variants";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	icon?: IconName;
	variant?: ButtonVariant;
	size?: "sm" | "md";
	loading?: boolean;
}

export function Button({
	label,
	icon,
	variant = "primary",
	size = "md",
	loading = false,
	disabled,
	style,
	...rest
}: ButtonProps): ReactElement {
	const { colors } = useTheme();
	const { surface, content } = buttonVariants[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={loading}
			disabled={disabled || loading}
			pressedScale={0.97}
			style={[styles.pill, styles[size], surface && { backgroundColor: colors[surface] }, style]}
			{...rest}
		>
			{loading ? (
				<Spinner color={content} />
			) : (
				icon && <Icon name={icon} size="sm" color={content} />
			)}
			<Text
				variant={size === "sm" ? "detailStrong" : "strong"}
				color={content}
				centered
				style={styles.label}
			>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingVertical: space.sm,
		borderRadius: radius.pill,
	},
	sm: { minHeight: sizes.target, paddingHorizontal: space.lg },
	md: { minHeight: sizes.control, paddingHorizontal: space.xl },
	label: { flexShrink: 1 },
});
