import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface SheetProps {
	title: string;
	/** What the sheet is about, cut short if it is long. */
	subtitle?: string;
	onClose: () => void;
	children: ReactNode;
}

/** Open for as long as it is rendered. Close it before opening a picker, which it would hide. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
	return (
		<Overlay label={title} placement="bottom" onClose={onClose}>
			<View style={styles.top}>
				<View style={styles.title}>
					<Text role="heading" variant="heading">
						{title}
					</Text>
					{subtitle ? (
						<Text variant="detail" color="muted" numberOfLines={2}>
							{subtitle}
						</Text>
					) : null}
				</View>
				<IconButton label="Close" icon="close" onPress={onClose} />
			</View>
			{children}
		</Overlay>
	);
}

const styles = StyleSheet.create({
	top: { flexDirection: "row", alignItems: "center", gap: space.md, paddingStart: space.lg },
	title: { flex: 1 },
});
