import { Socket } from "node:net";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { ownInvitation } from "@/src/actions/invitations";
import { invitationLink, invitationPath } from "@/src/text/invitation";
import { createFakeDevice } from "@/test/fakes/device";
import { setUpWorld } from "@/test/harness/world";
import { setUpApps } from "@/test/shell/support/apps";
import { palettes } from "@/theme/colors";
import { renderApp } from "./support/render-app";
import { enterPin, press } from "./support/steps";

const world = setUpWorld();
const office = setUpWorld();
const install = setUpApps();

afterEach(() => jest.mocked(Linking.addEventListener).mockClear());

function openLink(url: string) {
	return act(async () => {
		for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
	});
}

test("after sign-up and a change of appearance, links that arrive during a lock wait for the PIN", async () => {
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
	fireEvent.press(await screen.findByText("Appearance"));
	expect(await screen.findByRole("radio", { name: "Automatic" })).toBeChecked();
	await act(async () => fireEvent.press(screen.getByText("Dark")));
	await waitFor(() =>
		expect(screen.getByText("Change PIN")).toHaveStyle({ color: palettes.dark.text }),
	);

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

test("an invitation opens once, in the profile that it came to", async () => {
	const [app, ben] = await Promise.all([install(world.server.url), world.join("Ben")]);
	await app.signUp("Dr Stone");
	await app.shell.close();
	const { lock } = renderApp(app.device);
	await enterPin("Unlock");
	await screen.findByText(/No chats yet/);
	await openLink(invitationLink({ ...ownInvitation(ben.client), serverUrl: world.server.url }));
	await screen.findByLabelText("Add & message");

	act(lock.engage);
	await enterPin("Unlock");
	await screen.findByLabelText("Add & message");
	await press("Back", "Profiles");
	await act(async () => fireEvent.press(screen.getByText("Ava")));
	await screen.findByLabelText("Profile: Ava");
	await screen.findByText(/No chats yet/);
	expect(screen.queryByLabelText("Back")).toBeNull();
});

test("an invitation for another server contacts it only once the user agrees", async () => {
	const [app, cy] = await Promise.all([install(world.server.url), office.join("Cy")]);
	await Promise.all([app.shell.close(), cy.client.close()]);
	const serverUrl = office.server.url;
	const dials = jest.spyOn(Socket.prototype, "connect");
	const hasDialled = () =>
		dials.mock.calls.flat(2).some((to) => `${Object(to).port}` === new URL(serverUrl).port);
	renderApp(app.device, invitationPath({ ...ownInvitation(cy.client), serverUrl }));
	await enterPin("Unlock");
	await screen.findByText("This invitation is for another server");
	await press("Continue");
	await screen.findByLabelText("Create profile");
	expect(hasDialled()).toBe(false);

	await press("Create profile");
	fireEvent.changeText(await screen.findByLabelText("Display name"), "Dr Stone");
	expect(hasDialled()).toBe(true);
	expect(screen.getByLabelText("Switch profile")).toBeOnTheScreen();
	await press("Continue", "Add & message");
	expect(await screen.findByLabelText("Contact info")).toHaveTextContent(/Cy/);
	expect(screen.getByLabelText("Profile: Dr Stone")).toBeOnTheScreen();
});
