import { markRead } from "@/src/actions/chats";
import { react, sendText } from "@/src/actions/messages";
import { attach, button } from "@/test/browser/support/media";
import { send, tap } from "@/test/browser/support/steps";
import {
	fill,
	hold,
	open,
	received,
	sendDocument,
	sendPhoto,
	sendVoiceNote,
	test,
} from "./support/cast";
import { DAWN, FACES, NOON, pickedFileOf, pointCameraAt } from "./support/drawings";
import { shoot } from "./support/shoot";

test("a conversation", async ({ maya, newFriend }) => {
	const { page } = maya;
	await newFriend("Amara Okafor", FACES.amara);
	const jonas = await newFriend("Jonas Lind", FACES.jonas);
	const { client, chatId } = jonas;
	await open(maya, "Jonas Lind");
	await shoot(maya, "conversation-empty", "end-to-end encrypted");

	await sendPhoto(maya, jonas, DAWN, "The ridge at six this morning");
	await button(page, "View photo").waitFor();
	await send(maya, "That light!");
	await send(maya, "Take me next time?");
	await sendVoiceNote(jonas, 14);
	await button(page, "Play").waitFor();
	await send(maya, "Saturday works. Which train?");
	const question = await received(jonas, chatId, "Saturday works. Which train?");
	await react(client, await received(jonas, chatId, "Take me next time?"), "❤️");
	await sendText(client, chatId, "The 7:40, platform 2", { replyTo: question.id });
	await markRead(client, chatId);
	await shoot(maya, "conversation", "platform 2");

	await hold(maya, "Take me next time?");
	await shoot(maya, "message-menu", "Delete for everyone");
	await tap(maya, "More reactions");
	await shoot(maya, "message-emoji", "React");
	await tap(maya, "Close");
	await open(maya, "Reactions");
	await shoot(maya, "message-reactions", "Reactions");
	await tap(maya, "Close");
	await hold(maya, "platform 2");
	await tap(maya, "Forward");
	await page.getByRole("checkbox", { name: "Amara" }).click();
	await shoot(maya, "message-forward", "Forward to");
	await tap(maya, "Back", "View photo");
	await shoot(maya, "photo", "Share");
	await page.keyboard.press("Escape");

	await tap(maya, "Attach");
	await shoot(maya, "attach", "Document");
	await pointCameraAt(page, NOON);
	await tap(maya, "Camera");
	await button(page, "Take photo").click({ trial: true });
	await shoot(maya, "attach-camera", "Camera");
	await tap(maya, "Take photo");
	await attach(maya, "Document", await pickedFileOf(page, DAWN));
	await shoot(maya, "attach-tray", "metadata");
	await tap(maya, "Remove photo", "Remove photo.jpg");
	await hold(maya, "platform 2");
	await tap(maya, "Reply");
	await fill(maya, "Message", "I’ll get the tickets tonight, so don’t buy any. Window or aisle?");
	await shoot(maya, "conversation-reply", "platform 2");
	await fill(maya, "Message", "And another thing. ".repeat(215));
	await shoot(maya, "conversation-too-long", "4,000");
	await fill(maya, "Message", "");
	await tap(maya, "Cancel reply");
	await hold(maya, "That light!");
	await tap(maya, "Edit");
	await shoot(maya, "conversation-edit", "Editing");
	await tap(maya, "Cancel edit");
	await button(page, "Record voice note").press("Enter");
	await shoot(maya, "conversation-recording", /^0:0[2-9]$/);
	await tap(maya, "Discard recording", "Contact info", "Search");
	await fill(maya, "Search", "train");
	await shoot(maya, "conversation-search", "1 of 1");
});

test("a group", async ({ maya, newFriend }) => {
	const { page } = maya;
	const amara = await newFriend("Amara Okafor", FACES.amara);
	const lena = await newFriend("Lena Vogel", FACES.lena);
	await newFriend("Tomás Ferreira");
	await tap(maya, "New chat", "New group");
	await fill(maya, "Group name", "Harbour project");
	for (const name of ["Amara", "Lena"]) await page.getByRole("checkbox", { name }).click();
	await shoot(maya, "new-group", "2 picked");
	await tap(maya, "Create group");
	await send(maya, "How did the pitch go?");
	const chatId = page.url().replace(/^.*\//, "");
	await tap(maya, "Back");

	for (const member of [amara, lena]) await received(member, chatId, "How did the pitch go?");
	await markRead(amara.client, chatId);
	await amara.say(chatId, "They said yes");
	await amara.say(chatId, "We start in March, with the full budget");
	await react(lena.client, await received(lena, chatId, "They said yes"), "🎉");
	await sendDocument(lena, chatId, "Harbour timeline.pdf");
	await open(maya, "Harbour timeline");
	await button(page, "Share").waitFor();
	amara.client.typing.report(chatId, true);
	await shoot(maya, "group", "is typing");
	await hold(maya, "How did the pitch go?");
	await tap(maya, "Message info");
	await shoot(maya, "group-receipts", "Read by");
	await tap(maya, "Close", "Group info");
	await shoot(maya, "group-info", "Add members");
	await open(maya, "Lena Vogel");
	await shoot(maya, "group-member", "Make admin");
	await tap(maya, "Close", "Add members");
	await shoot(maya, "group-add", "Add to group");
	await tap(maya, "Back", "Leave group");
	await shoot(maya, "group-leave", "will become the admin");
	await tap(maya, "Leave", "Back");
	await shoot(maya, "group-left", "no longer in this group");
});
