import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { space } from "@/theme";

// A longer name would take a third of the screen in a title's size.
const LONGEST_TITLE = 20;

interface NamePlateProps {
	avatar: ReactElement;
	name: string;
	detail?: string;
	children?: ReactNode;
}

/** Introduces a person or a group. */
export function NamePlate({ avatar, name, detail, children }: NamePlateProps): ReactElement {
	return (
		<View style={styles.plate}>
			{avatar}
			<View style={styles.words}>
				<Text
					role="heading"
					aria-level={2}
					variant={name.length > LONGEST_TITLE ? "heading" : "title"}
					centered
				>
					{name}
				</Text>
				{detail ? (
					<Text variant="detail" color="muted" centered>
						{detail}
					</Text>
				) : null}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	plate: { alignItems: "center", gap: space.md, paddingTop: space.sm },
	words: { gap: space.xxs, maxWidth: "100%" },
});
