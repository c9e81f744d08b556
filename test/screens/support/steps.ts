import { act, fireEvent, screen } from "@testing-library/react-native";
import { PIN } from "@/test/shell/support/apps";

/** Presses the controls with these names, one after another. */
export async function press(...names: string[]): Promise<void> {
	for (const name of names) {
		const control = await screen.findByLabelText(name);
		await act(async () => fireEvent.press(control));
	}
}

export async function enterPin(title: string, pin = PIN): Promise<void> {
	await screen.findByText(title);
	await act(async () => fireEvent.changeText(screen.getByLabelText("PIN"), pin));
}
