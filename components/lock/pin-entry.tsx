import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorText } from "@/components/ui/error-text";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useShell } from "@/contexts/shell";
import { useAttempt } from "@/hooks/useAttempt";
import { useObserved } from "@/hooks/useObserved";
import { PIN_LENGTH } from "@/src/shell/lock";
import { formatWait } from "@/src/text/waits";
import { size, space } from "@/theme";
import { Keypad } from "./keypad";
import { PinDots } from "./pin-dots";

interface PinEntryProps {
	title: string;
	hint: string;
	/** Called with the sixth digit. If it rejects, its reason shows under the dots. */
	onEntered: (pin: string) => unknown;
	corner?: ReactNode;
	/** Goes under the keys. */
	children?: ReactNode;
}

export function PinEntry({
	title,
	hint,
	onEntered,
	corner,
	children,
}: PinEntryProps): ReactElement {
	const { lockedFor } = useObserved(useShell().lock.settings);
	const [digits, setDigits] = useState("");
	const [problem, setProblem] = useState<string>();
	const { run: submit, isBusy } = useAttempt(
		(pin: string) => Promise.resolve(onEntered(pin)).finally(() => setDigits("")),
		(failure) => setProblem(failure.message),
	);
	// An entry is stored as wrong while it is being compared.
	const isLockedOut = lockedFor > 0 && !isBusy;

	function change(text: string): void {
		if (isBusy) return;
		const typed = text.replace(/\D/g, "").slice(0, PIN_LENGTH);
		setDigits(typed);
		setProblem(undefined);
		if (typed.length === PIN_LENGTH) submit(typed);
	}

	const advice = problem ? (
		<ErrorText message={problem} centered />
	) : (
		<Text variant="detail" centered>
			{hint}
		</Text>
	);

	return (
		<View style={styles.entry}>
			<View style={styles.prompt}>
				<Logo size={size.control} />
				<Text role="heading" variant="title" centered>
					{title}
				</Text>
				<PinDots digits={digits} onChange={change} disabled={isLockedOut} />
				<View style={styles.message}>
					{isLockedOut ? <Lockout timeLeft={lockedFor} /> : advice}
				</View>
			</View>
			<Keypad
				onDigit={(digit) => change(digits + digit)}
				onErase={() => change(digits.slice(0, -1))}
				disabled={isLockedOut}
				corner={corner}
			/>
			{children}
		</View>
	);
}

function Lockout({ timeLeft }: { timeLeft: number }): ReactElement {
	return (
		<>
			<ErrorText message="Too many wrong PINs." centered />
			<Text role="timer" variant="detailStrong" centered>
				Try again in {formatWait(timeLeft)}
			</Text>
			<Text variant="detail" centered>
				Keep Alcove open, or the wait pauses.
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	entry: { flexGrow: 1, gap: space.sm },
	prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
	message: { minHeight: size.target, maxWidth: 290 },
});
