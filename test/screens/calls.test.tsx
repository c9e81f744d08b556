import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Layer } from "@/components/ui/layer";
import { dial, expectHungUp, setUpCalls } from "@/test/client/calls/support";
import { setUpApps } from "@/test/shell/support/apps";
import { renderApp } from "./support/render-app";

const { world, join } = setUpCalls();
const install = setUpApps();

test("a call is answered over the lock once the microphone is allowed", async () => {
	const [app, ben] = await Promise.all([install(world.server.url), join("Ben")]);
	const chat = await app.beAddedBy(ben);
	await app.shell.close();
	app.device.permissions.denied.add("microphone");
	await dial(ben, chat, "video");

	renderApp(app.device);
	fireEvent.press(await screen.findByLabelText("Accept"));
	fireEvent.press(await screen.findByLabelText("Open settings"));
	expect([app.device.state.timesSettingsOpened, app.device.webrtc.inUse]).toEqual([1, []]);

	app.device.permissions.denied.clear();
	fireEvent.press(screen.getByLabelText("Accept"));
	await waitFor(() => expect(screen.getAllByTestId("call-video")).toHaveLength(2));
	expect(screen.queryByLabelText("PIN")).toBeNull();

	act(() => app.device.lifecycle.enter("background"));
	expect(within(screen.UNSAFE_getByType(Layer)).getByLabelText("Alcove is hidden")).toBeVisible();
	act(() => app.device.lifecycle.enter("active"));

	fireEvent.press(screen.getByLabelText("Hang up"));
	await screen.findByLabelText("PIN");
	await expectHungUp(ben);
});
