import { between, nextInput, nextShown } from "@/bench/app/stopwatch";
import { deleteAccount } from "@/src/actions/enrolment";
import { replaceKey } from "@/test/harness/people";
import { expectAccessible } from "./support/accessibility";
import { bubble, choose, expectBubbles, tick } from "./support/conversation";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, openChat, send, startChat } from "./support/steps";

test("check 4: a message appears within 2 s, and its tick moves to read", async ({ newPerson }) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	await send(ava, "are you there?");
	await expect(tick(ava, "are you there?", "Delivered")).toBeVisible();
	const tapped = await nextInput(ava.page, "pointerup");
	const shown = await nextShown(ben.page, "hello");
	await send(ava, "hello");
	expect(await between(tapped, shown)).toBeLessThan(2000);
	await expect(tick(ava, "hello", "Delivered")).toBeVisible();

	await openChat(ben, ava);
	await expect(tick(ava, "hello", "Read")).toBeVisible();
	await expect(ben.page.getByRole("heading", { name: "Today" })).toBeVisible();
	await expectAccessible(ben.page);
	await ben.page.getByRole("button", { name: "Add", exact: true }).click();
	await expect(ben.page.getByText("Not in your contacts")).toBeHidden();

	const typing = ava.page.getByRole("img", { name: "Typing" });
	await ben.page.getByRole("textbox", { name: "Message" }).fill("ש");
	await expect(typing).toBeVisible();
	await send(ben, "שלום example.org/a");
	await expect(typing).toBeHidden();
	await expect(ava.page.getByRole("article").getByText("שלום")).toHaveCSS("direction", "rtl");
	await ava.page.getByRole("link", { name: "example.org/a" }).click();
	await expect.poll(() => ava.openedLinks).toEqual(["https://example.org/a"]);
});

test("check 5: the database, the server's log and the devices hold only ciphertext", async ({
	newPerson,
	server,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	// Five letters alone turn up by chance in the megabytes of base64 that prekeys take.
	const words = "hello from Ava";
	await send(ava, words);
	await openChat(ben, ava);
	await expect(tick(ava, words, "Read")).toBeVisible();

	const rows = await server.query(
		`select ciphertext from messages join users on users.id = sender_id where secure_id = $1`,
		[ava.secureId.replace("-", "")],
	);
	expect(rows).toEqual([{ ciphertext: expect.anything() }]);
	expect(rows[0]?.ciphertext.toString("latin1")).not.toContain("hello");
	// As typed, in hex, and in base64 at each of the three alignments.
	const forms = [
		words,
		Buffer.from(words).toString("hex"),
		...[0, 1, 2].map((start) => btoa(words.slice(start, start + 12))),
	];
	const stored = [
		await server.dumpText(),
		server.logText(),
		await ava.storedText(),
		await ben.storedText(),
	];
	for (const text of stored) {
		expect(text).not.toBe("");
		expect(forms.filter((form) => text.includes(form))).toEqual([]);
	}
});

test("check 6: messages sent offline outlast a restart and arrive in order", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	const texts = ["one", "two", "three"];
	await startChat(ava, ben);
	await ava.goOffline();
	await expect(ava.page.getByRole("status").getByText("Offline")).toBeVisible();
	for (const text of texts) await send(ava, text);

	await ava.restart();
	await enterPin(ava);
	await openChat(ava, ben);
	for (const text of texts) await expect(tick(ava, text, "Sending")).toBeVisible();
	await ava.goOnline();
	await openChat(ben, ava);
	await expectBubbles(ben, texts);
	for (const text of texts) await expect(tick(ava, text, "Read")).toBeVisible();
});

test("check 10: a blocked sender sees Cannot deliver, and nothing arrives", async ({
	newPerson,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newPerson("Ben")]);
	await startChat(ava, ben);
	await send(ava, "before");
	await openChat(ben, ava);
	await ben.page.getByRole("button", { name: "Block" }).click();
	await ben.page.getByRole("dialog").getByRole("button", { name: "Block" }).click();
	await expect(ben.page.getByText("You blocked this person")).toBeVisible();

	await send(ava, "while blocked");
	await expect(ava.page.getByRole("alert").getByText("Cannot deliver")).toBeVisible();
	await ben.page.getByRole("button", { name: "Unblock" }).click();
	await expect(ben.page.getByRole("textbox", { name: "Message" })).toBeVisible();
	await send(ava, "after");
	await expectBubbles(ben, ["before", "after"]);
});

test("a message that fails can be retried, copied and deleted", async ({
	newPerson,
	newMember,
	server,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	const { page } = ava;
	const chat = await ben.add(ava);
	await startChat(ava, ben);
	await send(ava, "first");
	await expect(tick(ava, "first", "Delivered")).toBeVisible();

	const retry = page.getByRole("button", { name: "Not sent — tap to retry" });
	await server.query("alter table messages add constraint broken check (false) not valid");
	await send(ava, "second");
	await expect(retry).toBeVisible();
	await server.query("alter table messages drop constraint broken");
	await retry.click();
	await expect(tick(ava, "second", "Delivered")).toBeVisible();
	expect(await ben.texts(chat)).toEqual(["first", "second"]);

	await choose(ava, bubble(ava, "second"), "Copy");
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("second");
	for (const [text, how] of [
		["first", "Delete for me"],
		["second", "Delete for everyone"],
	] as const) {
		await choose(ava, bubble(ava, text), how);
		await page.getByRole("button", { name: "Delete", exact: true }).click();
	}
	await expectBubbles(ava, ["This message was deleted"]);
	await expect.poll(() => ben.texts(chat)).toEqual(["first", "This message was deleted"]);
});

test("a changed safety number holds messages, and a deleted account leaves its words", async ({
	newPerson,
	newMember,
	server,
}) => {
	const [ava, ben] = await Promise.all([newPerson("Ava"), newMember("Ben")]);
	const { page } = ava;
	const chat = await ben.add(ava);
	await startChat(ava, ben);
	await replaceKey(server, ben);
	await ben.say(chat, "new phone");
	await expect(page.getByText("Safety number changed")).toBeVisible();
	await send(ava, "held");
	await expectAccessible(page);
	await expect(tick(ava, "held", "Sending")).toBeVisible();
	await page.getByRole("button", { name: "Accept" }).click();
	await expect(tick(ava, "held", "Delivered")).toBeVisible();

	await ben.client.close();
	await deleteAccount(ben.phone.ports);
	await expect(page.getByRole("heading", { name: "Deleted account" })).toBeVisible();
	await expect(page.getByRole("textbox", { name: "Message" })).toBeHidden();
	await expectBubbles(ava, ["new phone", "held"]);
});
