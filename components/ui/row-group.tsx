import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/theme";
import { Text } from "./text";

interface RowGroupProps {
	label?: string;
	/** An explanation under the rows. */
	note?: string;
	children: ReactNode;
}

export function RowGroup({ label, note, children }: RowGroupProps): ReactElement {
	return (
		<View style={styles.group}>
			{label ? <GroupLabel label={label} /> : null}
			<View style={styles.rows}>{children}</View>
			{note ? (
				<Text variant="note" color="muted" style={styles.inset}>
					{note}
				</Text>
			) : null}
		</View>
	);
}

export function GroupLabel({ label }: { label: string }): ReactElement {
	return (
		<Text role="heading" aria-level={2} variant="label" color="muted" style={styles.inset}>
			{label}
		</Text>
	);
}

interface ListedRowProps {
	index: number;
	count: number;
	children: ReactNode;
}

/** Makes the rows of a long list look like one group, without a view around them all. */
export function ListedRow({ index, count, children }: ListedRowProps): ReactElement {
	return (
		<View style={[styles.listed, index === 0 && styles.first, index === count - 1 && styles.last]}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: space.sm },
	inset: { paddingHorizontal: space.lg },
	rows: { gap: space.xxs, overflow: "hidden", borderRadius: radius.card },
	listed: { marginBottom: space.xxs, overflow: "hidden" },
	first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
	last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
