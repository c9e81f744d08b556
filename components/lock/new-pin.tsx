import { type ReactElement, useState } from "react";
import { useBackButton } from "@/hooks/useBackButton";
import { refuseInput } from "@/src/errors";
import { PinEntry } from "./pin-entry";

interface NewPinProps {
	title: string;
	onChosen: (pin: string) => Promise<void>;
}

/** Takes a PIN twice, and starts over if the two differ. */
export function NewPin({ title, onChosen }: NewPinProps): ReactElement {
	const [first, setFirst] = useState<string>();
	useBackButton(first ? () => setFirst(undefined) : undefined);

	async function take(pin: string): Promise<void> {
		if (!first) return setFirst(pin);
		if (pin === first) return onChosen(pin);
		setFirst(undefined);
		refuseInput("The two PINs didn’t match. Start again.");
	}

	return (
		<PinEntry
			title={first ? "Confirm PIN" : title}
			hint={first ? "Enter the same six digits again." : "Choose six digits to open Alcove with."}
			onEntered={take}
		/>
	);
}
