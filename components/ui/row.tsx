import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Toggle } from "./toggle";
import { Touchable } from "./touchable";

interface RowContentProps {
	label: string;
	/** A second line under the label. */
	detail?: string;
	icon?: IconName;
	/** Takes the icon's place, as an avatar does. */
	leading?: ReactNode;
	danger?: boolean;
}

interface RowProps extends RowContentProps {
	value?: string;
	trailing?: ReactNode;
	loading?: boolean;
	disabled?: boolean;
	onPress?: () => void;
}

/** Shows a value, or with `onPress` does something in place. */
export function Row({
	value,
	trailing,
	loading,
	disabled,
	onPress,
	...content
}: RowProps): ReactElement {
	const styles = useStyles();
	const parts = (
		<>
			<RowContent {...content} />
			{value ? (
				<Text color="muted" style={styles.value}>
					{value}
				</Text>
			) : null}
			{loading ? <Spinner /> : trailing}
		</>
	);
	if (!onPress) return <View style={styles.row}>{parts}</View>;
	return (
		<Touchable
			aria-busy={loading}
			disabled={disabled || loading}
			onPress={onPress}
			style={styles.row}
		>
			{parts}
		</Touchable>
	);
}

/** Leads to another screen or a sheet. */
export function LinkRow(props: Omit<RowProps, "trailing"> & { onPress: () => void }): ReactElement {
	return <Row {...props} trailing={<Icon name="chevron-forward" size="sm" color="muted" />} />;
}

interface SwitchRowProps extends RowContentProps {
	value: boolean;
	onChange: (value: boolean) => void;
	disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
	return (
		<Touchable
			role="switch"
			aria-label={content.label}
			accessibilityHint={content.detail}
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
			style={useStyles().row}
		>
			<RowContent {...content} />
			<Toggle isOn={value} />
		</Touchable>
	);
}

function RowContent({ label, detail, icon, leading, danger }: RowContentProps): ReactElement {
	const styles = useStyles();
	const color = danger ? "danger" : "text";
	return (
		<>
			{icon ? <Icon name={icon} color={color} /> : leading}
			<View style={styles.words}>
				<Text color={color} numberOfLines={leading ? 2 : undefined} style={styles.line}>
					{label}
				</Text>
				{detail ? (
					<Text variant="note" color="muted" style={styles.line}>
						{detail}
					</Text>
				) : null}
			</View>
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		minHeight: size.row,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderRadius: radius.sm,
		backgroundColor: colors.card,
	},
	words: { flex: 1, minWidth: 0, gap: space.xxs },
	// Or a name in a right-to-left script would drift away from its picture and its second line.
	line: { textAlign: "left" },
	value: { maxWidth: "55%" },
}));
