import { fireEvent, screen } from "@testing-library/react-native";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { PIN, setUpApps } from "@/test/shell/support/apps";
import { layOutMessages, renderApp } from "./support/render-app";

const world = setUpWorld();
const install = setUpApps();

test("a conversation opens at what is unread, and replies from a message's menu", async () => {
	const [app, ben] = await Promise.all([install(world.server.url), world.join("Ben")]);
	const chat = await app.beAddedBy(ben);
	const question = await ben.say(chat, "Lunch?");
	await expectTicks(ben, chat, ["delivered"]);
	await app.shell.close();

	renderApp(app.device);
	fireEvent.changeText(await screen.findByLabelText("PIN"), PIN);
	fireEvent.press(await screen.findByText("Lunch?"));
	await layOutMessages();
	await screen.findByText("1 unread message");
	await expectTicks(ben, chat, ["read"]);

	fireEvent(screen.getByRole("article"), "longPress");
	fireEvent.press(await screen.findByText("Reply"));
	await screen.findByLabelText("Cancel reply");
	fireEvent.changeText(screen.getByLabelText("Message"), "Yes");
	fireEvent.press(screen.getByLabelText("Send"));
	await screen.findByLabelText("Delivered");
	await expectTexts(ben, chat, ["Lunch?", "Yes"]);
	expect(ben.chat(chat).last?.body.replyTo).toBe(question.id);
});
