import { randomBytes } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { PIN, setUpApps } from "@/test/shell/support/apps";
import { renderApp } from "./support/render-app";

const world = setUpWorld();
const install = setUpApps();

test("a screen reader's recording and a picked file both outlast the lock", async () => {
	const [app, ben] = await Promise.all([install(world.server.url), world.join("Ben")]);
	const { device } = app;
	const chat = await app.beAddedBy(ben);
	await ben.say(chat, "Any news?");
	await expectTicks(ben, chat, ["delivered"]);
	await app.shell.close();
	device.plainFiles.add(randomBytes(10), "left-by-a-crash");

	const unlock = async () => fireEvent.changeText(await screen.findByLabelText("PIN"), PIN);
	async function leaveUntilLocked() {
		await act(async () => device.lifecycle.enter("background"));
		device.clock.advance(61_000);
		await act(async () => device.lifecycle.enter("active"));
		await unlock();
	}

	renderApp(device);
	await unlock();
	fireEvent.press(await screen.findByText("Any news?"));
	fireEvent(await screen.findByLabelText("Record voice note"), "accessibilityAction");
	await screen.findByLabelText("Stop recording");
	await eventually(() => expect(device.microphone.isOn).toBe(true));
	device.clock.advance(7000);
	await leaveUntilLocked();
	await screen.findByText("0:07");
	fireEvent.press(screen.getByLabelText("Send"));
	await screen.findByLabelText("Record voice note");

	const uri = device.plainFiles.add(randomBytes(2048));
	device.picks.push({ uri, name: "minutes.pdf", mime: "application/pdf" });
	fireEvent.press(screen.getByLabelText("Attach"));
	fireEvent.press(await screen.findByText("Document"));
	await leaveUntilLocked();
	await screen.findByText("PDF · 2 KB");
	fireEvent.press(screen.getByLabelText("Send"));

	await act(() => expectTexts(ben, chat, ["Any news?", "Voice note (0:07)", "minutes.pdf"]));
	expect(device.plainFiles.contents.size).toBe(0);
});
