import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "@/hooks/useAttempt";
import { space } from "@/theme";
import { Button } from "./button";
import { ErrorText } from "./error-text";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface DialogProps {
	title: string;
	message: string;
	/** The dialog is busy while this runs, closes when it succeeds, and shows why if it fails. */
	confirm?: { label: string; danger?: boolean; run: () => unknown };
	cancelLabel?: string;
	onClose: () => void;
	children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
	title,
	message,
	confirm,
	cancelLabel = confirm ? "Cancel" : "OK",
	onClose,
	children,
}: DialogProps): ReactElement {
	const [problem, setProblem] = useState<string>();
	const { run, isBusy } = useAttempt(
		async () => {
			setProblem(undefined);
			await confirm?.run();
			onClose();
		},
		(failure) => setProblem(failure.message),
	);

	function closeUnlessBusy(): void {
		if (!isBusy) onClose();
	}

	return (
		<Overlay label={title} placement="center" onClose={closeUnlessBusy}>
			<View style={styles.words}>
				<Text role="heading" variant="heading">
					{title}
				</Text>
				<Text variant="detail" color="muted">
					{message}
				</Text>
				{problem ? <ErrorText message={problem} /> : null}
			</View>
			{children}
			{/* Reversed, so that the focus lands on the harmless button. */}
			<View style={styles.buttons}>
				<Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onClose} />
				{confirm && (
					<Button
						label={confirm.label}
						variant={confirm.danger ? "danger" : "primary"}
						loading={isBusy}
						onPress={run}
					/>
				)}
			</View>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	words: {
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingTop: space.md,
		paddingBottom: space.sm,
	},
	buttons: { flexDirection: "column-reverse", gap: space.sm },
});
