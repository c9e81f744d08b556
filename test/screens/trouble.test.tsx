import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sessionStatus } from "@/src/stores/connection";
import { migrations } from "@/src/stores/migrations";
import { setUpWorld } from "@/test/harness/world";
import { type App, PIN, setUpApps } from "@/test/shell/support/apps";
import { renderApp } from "./support/render-app";
import { enterPin, press } from "./support/steps";

const world = setUpWorld();
const install = setUpApps();

let device: App["device"];
beforeEach(async () => {
	const app = await install(world.server.url);
	await app.shell.close();
	device = app.device;
});

const database = () => device.openStorage("alcove-1");
const expectText = async (text: string | RegExp) =>
	expect(await screen.findByText(text)).toBeOnTheScreen();

test("storage that doesn't answer is waited for, and a failed migration is tried again", async () => {
	device.secrets.failures.reads = Number.POSITIVE_INFINITY;
	const reads = jest.spyOn(database(), "getMany").mockRejectedValue(new Error("disk I/O error"));
	migrations.push(() => Promise.reject(new Error("halfway")));
	const comeBack = () => act(async () => device.lifecycle.enter("active"));
	try {
		renderApp(device);
		await expectText("Waiting for this phone’s storage");
		device.secrets.failures.reads = 0;
		await comeBack();
		await enterPin("Unlock");
		await expectText("Waiting for your chats");
		reads.mockRestore();
		await comeBack();
		await expectText("Your chats couldn’t be updated");
		await press("Retry", "OK");
	} finally {
		migrations.pop();
	}
	await press("Retry");
	await expectText(/No chats yet/);
});

test("a newer store can't be erased, and a damaged one only after a question", async () => {
	await database().clear();
	await database().setMany({ format: "99" });
	const { profiles } = renderApp(device);
	await enterPin("Unlock");
	await expectText("Update Alcove");
	expect(screen.queryByRole("button")).toBeNull();

	await database().setMany({ format: "1" });
	await act(profiles.open);
	await expectText("Your chats can’t be read");
	await press("Carry on without the chats", "Erase and carry on");
	await expectText(/No chats yet/);
});

test("a lock from a newer version asks for an update", async () => {
	await device.secrets.set("lock", '{"version":99}');
	renderApp(device);
	await expectText(/A newer version of Alcove has been used/);
});

test("chats without their keys lead to Welcome once the user starts again", async () => {
	await Promise.all(["lock", "profile.1", "account.1"].map(device.secrets.remove));
	renderApp(device);
	await expectText("These chats can’t be opened here");
	await press("Start again", "Erase for good");
	await expectText("A private place to talk");
});

test("an account that its server has lost leads to Welcome only if asked", async () => {
	await world.server.query("delete from users");
	const { profiles } = renderApp(device);
	await waitFor(() => expect(profiles.find("1")?.client?.store.value(sessionStatus)).toBe("gone"));
	await enterPin("Unlock");
	await expectText("This account no longer exists");
	await press("Erase and start again");
	await expectText("A private place to talk");
});

test("a lockout says when it counts down", async () => {
	const { lock } = renderApp(device);
	await screen.findByText("Unlock");
	await act(() => lock.settings.update({ failedAttempts: 4 }));
	await enterPin("Unlock", "000000");
	await expectText("Try again in 60 s");
	await expectText("Keep Alcove open, or the wait pauses.");
});

test("a screen that throws gives way to an apology, and trying again leads to Chats", async () => {
	const { profiles } = renderApp(device, "/settings/server");
	await screen.findByText("Unlock");
	Object.assign(profiles.find("1")?.client ?? {}, { serverUrl: "no address" });
	const complaints = jest.spyOn(console, "error").mockImplementation();
	fireEvent.changeText(screen.getByLabelText("PIN"), PIN);
	await expectText("Something went wrong").finally(() => complaints.mockRestore());
	expect(device.state.logged.splice(0)).toEqual([expect.stringContaining("drawing failed")]);

	await press("Retry");
	await expectText(/No chats yet/);
});
