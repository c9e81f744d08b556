import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { NewPin } from "@/components/lock/new-pin";
import { PinEntry } from "@/components/lock/pin-entry";
import { Screen } from "@/components/ui/screen";
import { useFeedback } from "@/contexts/feedback";
import { useShell } from "@/contexts/shell";

export default function ChangePinRoute(): ReactElement {
	const { lock } = useShell();
	const router = useRouter();
	const { toast } = useFeedback();
	const [isVerified, setVerified] = useState(false);

	async function save(pin: string): Promise<void> {
		await lock.setPin(pin);
		toast("PIN changed");
		router.back();
	}

	return (
		<Screen title="Change PIN" glow="full">
			{isVerified ? (
				<NewPin title="New PIN" onChosen={save} />
			) : (
				<PinEntry
					title="Current PIN"
					hint="Enter the PIN that you use now."
					onEntered={(pin) => lock.verify(pin).then(() => setVerified(true))}
				/>
			)}
		</Screen>
	);
}
