import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, size as sizes, useTheme } from "@/theme";
import { type ButtonVariant, buttonVariants } from "./button-variants";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	/** The accessible name. */
	label: string;
	icon: IconName;
	variant?: ButtonVariant;
	size?: "sm" | "md" | "lg";
	loading?: boolean;
}

export function IconButton({
	label,
	icon,
	variant = "secondary",
	size = "sm",
	loading = false,
	disabled,
	style,
	...rest
}: IconButtonProps): ReactElement {
	const { colors } = useTheme();
	const { surface, content } = buttonVariants[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={loading}
			disabled={disabled || loading}
			pressedScale={0.9}
			style={[styles.round, styles[size], surface && { backgroundColor: colors[surface] }, style]}
			{...rest}
		>
			{loading ? (
				<Spinner color={content} />
			) : (
				<Icon name={icon} size={size === "lg" ? "lg" : "md"} color={content} />
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	round: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
	sm: { width: sizes.target, height: sizes.target },
	md: { width: sizes.control, height: sizes.control },
	lg: { width: sizes.fab, height: sizes.fab },
});
