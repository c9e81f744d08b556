import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { createGroup } from "@/src/actions/groups";
import { account } from "@/src/stores/account";
import { createFakeDevice } from "../fakes/device";
import { expectTexts, setUpWorld } from "../harness/world";
import { layOutMessages, renderApp } from "./support/render-app";

const world = setUpWorld();

// By role and name would be truer, but takes seconds on a tree of this size.
async function press(name: string) {
	fireEvent.press(await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name)));
}

async function type(label: string, text: string) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signUp() {
	await press("Create account");
	await type("PIN", "123456");
	await waitFor(() => expect(screen.getByLabelText("PIN")).toHaveDisplayValue(""));
	await type("PIN", "123456");
	await type("Display name", "Ava");
	await press("Continue");
	await screen.findByText(/No chats yet/);
}

test("someone signs up and chats, and every route renders", async () => {
	const ben = await world.join("Ben");
	const device = await createFakeDevice({ serverUrl: world.server.url });
	const shell = renderApp(device);
	await signUp();

	await press("New chat");
	await type("Secure ID", ben.secureId);
	await press("Look up");
	await press("Add & message");
	await type("Message", "hello");
	await press("Send");

	const client = shell.profiles.get()[0]?.client;
	if (!client) throw new Error("No profile is running");
	const chat = await ben.add(client.store.value(account));
	await waitFor(() => expectTexts(ben, chat, ["hello"]));
	const reply = await ben.say(chat, "hello yourself");
	await layOutMessages();
	await screen.findByText(/hello yourself/);

	const group = client.newId();
	await act(() => createGroup(client, { id: group, name: "Crew", memberIds: [ben.id] }));

	const tour: Record<string, [address: string, shown: string]> = {
		"(tabs)/index": ["/", "Crew"],
		"(tabs)/calls": ["/calls", "No calls yet"],
		"(tabs)/settings": ["/settings", "Delete account"],
		"add/[id]": [`/add/${ben.secureId}`, "Invitation"],
		"chat/[id]": [`/chat/${group}`, "2 members"],
		"contact/[id]": [`/contact/${ben.id}`, "Delete contact"],
		forward: [`/forward?chat=${chat}&message=${reply.id}`, "Forward to"],
		"group/[id]/add": [`/group/${group}/add`, "Add members"],
		"group/[id]/index": [`/group/${group}`, "Leave group"],
		join: ["/join?server=https://alcove.example.org", "Add profile"],
		"my-code": ["/my-code", "My QR code"],
		"new-chat": ["/new-chat", "New group"],
		"new-group": ["/new-group", "Create group"],
		"profiles/add": ["/profiles/add", "Add profile"],
		"profiles/options": ["/profiles/options", "Label and quiet hours"],
		scan: ["/scan", "Scan a code"],
		"settings/blocked": ["/settings/blocked", "Blocked list"],
		"settings/credits": ["/settings/credits", "Credits"],
		"settings/pin": ["/settings/pin", "Current PIN"],
		"settings/profile": ["/settings/profile", "Edit profile"],
		"settings/server": ["/settings/server", "What the server can see"],
		"[...unknown]": ["/no/such/place", "Alcove can’t open this link"],
	};
	const routeFiles = getMockContext("app")
		.keys()
		.filter((file) => !/_layout|\+/.test(file));
	expect(
		Object.keys(tour)
			.map((route) => `./${route}.tsx`)
			.sort(),
	).toEqual(routeFiles.sort());

	for (const [address, shown] of Object.values(tour)) {
		await act(async () => router.replace(address));
		await screen.findAllByText(shown);
	}
	expect(device.state.logged.filter((line) => line.startsWith("error"))).toEqual([]);
});
