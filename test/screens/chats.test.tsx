import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { ownInvitation } from "@/src/actions/invitations";
import { invitationLink } from "@/src/text/invitation";
import { expectTicks, setUpWorld } from "@/test/harness/world";
import { PIN, setUpApps } from "@/test/shell/support/apps";
import { renderApp } from "./support/render-app";

const world = setUpWorld();
const install = setUpApps();

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

test("a stranger is scanned, pinned by a screen reader's action, and searched", async () => {
	const [app, ben] = await Promise.all([install(world.server.url), world.join("Ben")]);
	const chat = await app.beAddedBy(ben);
	await ben.say(chat, "At the café");
	await expectTicks(ben, chat, ["delivered"]);
	await app.shell.close();

	renderApp(app.device, "/scan");
	fireEvent.changeText(await screen.findByLabelText("PIN"), PIN);
	fireEvent(await screen.findByTestId("qr-scanner"), "scan", "WIFI:S:home;;");
	await screen.findByText("That isn’t the code of someone on Alcove.");
	fireEvent.press(screen.getByLabelText("Retry"));
	const code = invitationLink({ ...ownInvitation(ben.client), serverUrl: world.server.url });
	fireEvent(await screen.findByTestId("qr-scanner"), "scan", code);
	await screen.findByLabelText("Message");
	fireEvent.press(screen.getByLabelText("Back"));

	fireEvent(await screen.findByLabelText("Verified"), "accessibilityAction");
	fireEvent.press(await screen.findByText("Pin"));
	await screen.findByLabelText("Pinned");
	fireEvent.changeText(screen.getByLabelText("Search"), "CAFE");
	expect(await screen.findByText("café")).toBeOnTheScreen();

	if (Platform.OS !== "android") return;
	fireEvent.press(screen.getByText("café"));
	await screen.findByLabelText("Message");
	await pressBack();
	expect(await screen.findByLabelText("Search")).toHaveDisplayValue("CAFE");
	await pressBack();
	expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
});
