import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createFakeDevice } from "@/test/fakes/device";
import { setUpWorld } from "@/test/harness/world";
import { PIN } from "@/test/shell/support/apps";
import { renderApp } from "./support/render-app";

const world = setUpWorld();

async function press(name: string) {
	const control = await screen.findByLabelText(name);
	await act(async () => fireEvent.press(control));
}

async function enterPin(title: string) {
	await screen.findByText(title);
	await act(async () => fireEvent.changeText(screen.getByLabelText("PIN"), PIN));
}

function openLink(url: string) {
	return act(async () => {
		for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
	});
}

test("after sign-up, links that arrive during a lock wait for the PIN", async () => {
	const device = await createFakeDevice({ serverUrl: world.server.url });
	const { lock } = renderApp(device);
	await press("Create account");
	await enterPin("Set PIN");
	await enterPin("Confirm PIN");
	fireEvent.changeText(await screen.findByLabelText("Display name"), "Ava");

	device.avatarPicker.pick = async () => {
		lock.engage();
		return "AAAA";
	};
	await press("Add photo");
	await enterPin("Unlock");
	await press("Remove photo");
	await press("Continue");
	await press("Settings");
	await screen.findByText("Change PIN");

	for (const [link, title] of [
		["alcove://join?at=chat.example.org", "Add profile"],
		["alcove://no/such/page", "Alcove can’t open this link"],
	] as const) {
		act(lock.engage);
		await openLink(link);
		expect(screen.queryByText(title)).toBeNull();
		await enterPin("Unlock");
		await screen.findByText(title);
	}
	await press("Back");
	await screen.findByText(/No chats yet/);
});

test("a build without a server asks for one", async () => {
	renderApp({ ...(await createFakeDevice({ serverUrl: "" })), serverUrl: null });
	await press("Create account");
	fireEvent.changeText(await screen.findByLabelText("Server address"), world.server.url);
	await press("Create account");
	expect(await screen.findByText("Set PIN")).toBeOnTheScreen();
});
