import { markRead } from "@/src/actions/chats";
import { createGroup, setGroupAvatar } from "@/src/actions/groups";
import { ownInvitation } from "@/src/actions/invitations";
import { people } from "@/src/stores/people";
import { invitationLink } from "@/src/text/invitation";
import { send, swipeLeft, tap } from "@/test/browser/support/steps";
import { fill, hold, open, received, sendDocument, sendVoiceNote, test } from "./support/cast";
import { DAWN, FACES, jpegOf, NOON } from "./support/drawings";
import { shoot } from "./support/shoot";

test("the chat list, search and finding people", async ({ maya, newFriend, newMember }) => {
	const tomas = await newFriend("Tomás Ferreira");
	const dad = await newFriend("Dad", NOON);
	const lena = await newFriend("Lena Vogel", FACES.lena);
	const amara = await newFriend("Amara Okafor", FACES.amara);
	const jonas = await newFriend("Jonas Lind", FACES.jonas);

	await tomas.say(tomas.chatId, "Could you sign it before Saturday?");
	await sendDocument(tomas, tomas.chatId, "Studio lease.pdf");
	await open(maya, "Dad");
	await send(maya, "Landed. I’ll call you tonight");
	await received(dad, dad.chatId, "Landed. I’ll call you tonight");
	await markRead(dad.client, dad.chatId);
	await tap(maya, "Back");
	await open(maya, "Studio lease");
	await tap(maya, "Back");
	await sendVoiceNote(lena, 42);
	await open(maya, "Voice note");
	await fill(maya, "Message", "Yes, and bring the");
	await tap(maya, "Back");
	const id = amara.client.newId();
	const memberIds = amara.client.store.ids(people);
	await createGroup(amara.client, { id, name: "Saturday hike", memberIds });
	await setGroupAvatar(amara.client, id, await jpegOf(maya.page, DAWN));
	for (const text of ["Who’s in?", "The forecast is perfect", "I’ll bring coffee"])
		await amara.say(id, text);
	await amara.say(amara.chatId, "The client said yes 🎉");
	await jonas.say(jonas.chatId, "Are you free on Saturday? There’s a train at 7:40");
	await jonas.say(jonas.chatId, "See you at the station");
	await hold(maya, "See you at the station");
	await shoot(maya, "chats-menu", "Archive");
	await tap(maya, "Pin");
	await open(maya, "Lena Vogel");
	await tap(maya, "Contact info");
	await maya.page.getByRole("switch", { name: "Verified" }).click();
	await shoot(maya, "contact-info", "Safety number");
	await tap(maya, "Nickname");
	await shoot(maya, "contact-nickname", "Only you see it");
	await tap(maya, "Cancel");
	await open(maya, "Disappearing messages");
	await shoot(maya, "contact-timer", "1 hour");
	await tap(maya, "Close", "Delete contact");
	await shoot(maya, "contact-delete", "from your contacts?");
	await tap(maya, "Cancel");
	await shoot(maya, "contact-info-end", "Delete contact");
	await tap(maya, "Back", "Back");
	await hold(maya, "Saturday hike");
	await tap(maya, "Mute");
	await shoot(maya, "chats-mute", "For 8 hours");
	await tap(maya, "Always");
	await shoot(maya, "chats", "I’ll bring coffee");

	await swipeLeft(maya.page.getByRole("button", { name: "Lena Vogel" }));
	await shoot(maya, "chats-swiped", "Archive");
	await tap(maya, "Archive");
	await maya.page.getByRole("radio", { name: "Archived" }).click();
	await shoot(maya, "chats-archived", "Lena Vogel");

	await fill(maya, "Search", "saturday");
	await shoot(maya, "search", "sign it before");
	await fill(maya, "Search", "zeppelin");
	await shoot(maya, "search-empty", "Nothing found");
	await tap(maya, "Clear", "New chat");
	await shoot(maya, "new-chat", "Contacts");
	const noor = await newMember("Noor Haddad");
	await fill(maya, "Secure ID", noor.secureId);
	await tap(maya, "Look up");
	await shoot(maya, "new-chat-found", "Add & message");
	for (const [name, serverUrl, words] of [
		["invitation", maya.cable.url, "Their key matches"],
		["invitation-elsewhere", "https://chat.example.org", "for another server"],
	] as const) {
		await fill(maya, "Secure ID", invitationLink({ ...ownInvitation(noor.client), serverUrl }));
		await tap(maya, "Look up");
		await shoot(maya, name, words);
		await tap(maya, "Back");
	}
});
