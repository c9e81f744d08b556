import { MAX_TEXT_LENGTH } from "@alcove/protocol/text";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";

const SHOWN_FROM = MAX_TEXT_LENGTH * 0.9;

const figure = (count: number): string => count.toLocaleString("en-US");

/** Warns of the limit ahead of time. The input has none of its own, so a long paste isn't cut. */
export function LengthNote({ length }: { length: number }): ReactElement | null {
	if (length < SHOWN_FROM) return null;
	const excess = length - MAX_TEXT_LENGTH;
	return (
		<Text
			aria-live={excess > 0 ? "polite" : "off"}
			variant="note"
			color={excess > 0 ? "danger" : "muted"}
			centered
		>
			{figure(length)} of {figure(MAX_TEXT_LENGTH)} characters
			{excess > 0 && `. Remove ${figure(excess)} to send.`}
		</Text>
	);
}
