import { lookUp, setBlocked } from "@/src/actions/contacts";
import { expectAccessible } from "./support/accessibility";
import { asCaller, changeNetwork, expectArriving, startGroup } from "./support/calls";
import { expect } from "./support/fixtures";
import { test } from "./support/members";
import { enterPin, type Person, send, startChat, tap } from "./support/steps";

const screenOf = ({ page }: Person) => page.getByRole("dialog", { name: /call$/i });
const rootOf = ({ page }: Person) => page.locator("html");

async function showHistory(person: Person): Promise<void> {
	await tap(person, "Back");
	await person.page.getByRole("tab", { name: "Calls" }).click();
}

test("check 9: a group video call carries everyone's picture and sound, and is in every history", async ({
	newPerson,
}) => {
	const ava = await asCaller(newPerson("Ava"));
	const others = await Promise.all(["Ben", "Cy"].map((name) => asCaller(newPerson(name))));
	const everyone = [ava, ...others];
	await startGroup(ava, "Team", others);

	await tap(ava, "Video call");
	for (const other of others) {
		await expect(other.page.getByText("Group video call from Ava")).toBeVisible();
		await tap(other, "Accept");
	}
	await Promise.all(
		everyone.map(async (person) => {
			await expect(person.page.getByRole("figure")).toHaveCount(3);
			await expectArriving(person, "framesDecoded", 2);
			await expectArriving(person, "audioEnergy", 2);
			const widths = await person.page
				.locator("video")
				.evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.videoWidth));
			expect(widths.filter((width) => width > 0)).toHaveLength(3);
		}),
	);

	for (const other of others) await tap(other, "Hang up");
	for (const person of everyone) {
		await expect.poll(person.inUse).toEqual([]);
		await showHistory(person);
		const direction = person === ava ? "Outgoing" : "Incoming";
		const name = new RegExp(`^Team, Video call, ${direction} · \\d:\\d\\d`);
		await expect(person.page.getByRole("button", { name })).toBeVisible();
	}
	await expectAccessible(ava.page);
});

test("check 11: a call that isn't answered is missed after 45 s, and a tap calls back", async ({
	newPerson,
}) => {
	test.slow();
	const [ava, ben] = await Promise.all([asCaller(newPerson("Ava")), asCaller(newPerson("Ben"))]);
	await startChat(ava, ben);
	const placedAt = Date.now();
	await tap(ava, "Voice call");
	await expect(screenOf(ben)).toContainText(`${ava.secureId} · Not a contact`);
	for (const person of [ava, ben]) {
		await expect(screenOf(person)).toContainText("This server has no relay");
		await expectAccessible(person.page);
	}
	await expect(rootOf(ben)).toHaveAttribute("data-ringing");

	await expect(screenOf(ava)).toContainText("No answer", { timeout: 60_000 });
	expect(Date.now() - placedAt).toBeGreaterThanOrEqual(45_000);
	await expect(rootOf(ben)).not.toHaveAttribute("data-ringing");
	expect([await ava.inUse(), await ben.inUse()]).toEqual([[], []]);

	await ben.page.getByRole("tab", { name: "Calls" }).click();
	await expect(ben.page.getByRole("main").getByText("Missed call")).toHaveCSS(
		"color",
		"rgb(191, 39, 30)",
	);
	await ben.page.getByRole("button", { name: "Ava, Voice call, Missed call" }).click();
	await tap(ava, "Decline");
	await expect(screenOf(ben)).toContainText("Call declined");
});

test("check 12: no call starts without the microphone, while offline, or to someone who blocks", async ({
	newPerson,
	newMember,
	server,
}) => {
	const [ava, ben] = await Promise.all([
		asCaller(newPerson("Ava", { microphone: "denied" })),
		newMember("Ben"),
	]);
	await startChat(ava, ben);
	await tap(ava, "Voice call");
	await expect(ava.page.getByText("Enable it in your phone’s settings")).toBeVisible();
	expect(await ava.inUse()).toEqual([]);
	await tap(ava, "Open settings", "Allow");

	await ava.goOffline();
	for (const name of ["Voice call", "Video call"]) {
		await expect(ava.page.getByRole("button", { name })).toBeDisabled();
	}
	await ava.goOnline();

	await ben.add(ava);
	await setBlocked(ben.client, (await lookUp(ben.client, ava.secureId)).id, true);
	await tap(ava, "Voice call");
	await expect(ava.page.getByText("Cannot deliver")).toBeVisible();
	await expect.poll(ava.inUse).toEqual([]);

	const placed = "select from calls join users on users.id = started_by where secure_id = $1";
	expect(await server.query(placed, [ava.secureId.replace("-", "")])).toEqual([]);
});

test("a call is answered over the lock, goes on behind the chats and over a new network", async ({
	newPerson,
}) => {
	const [ava, unlockedBen] = await Promise.all([
		asCaller(newPerson("Ava", { camera: "denied" })),
		newPerson("Ben"),
	]);
	await unlockedBen.restart();
	const ben = await asCaller(unlockedBen);
	await startChat(ava, ben);
	await tap(ava, "Video call");
	await expect(screenOf(ava)).toContainText("Your camera is off");
	await tap(ben, "Answer without video");
	await expect(screenOf(ben).getByRole("timer")).toHaveText(/^0:\d\d$/);
	expect([await ava.inUse(), await ben.inUse()]).toEqual([["audio"], ["audio"]]);

	await test.step("the controls", async () => {
		await tap(ava, "Open settings", "Allow", "Turn camera on");
		await tap(ben, "Turn camera on", "Switch camera", "Mute", "Turn speaker off");
		await expect(ava.page.getByRole("figure", { name: "Ben, muted" })).toBeVisible();
		await expect(rootOf(ben)).not.toHaveAttribute("data-speaker");
		await Promise.all([ava, ben].map((person) => expectArriving(person, "framesDecoded")));
		for (const person of [ava, ben]) {
			await expect.poll(person.traffic).toMatchObject([{ ceiling: 1_732_000 }]);
		}
		await tap(ben, "Unmute", "Turn camera off");
		await expect.poll(ben.inUse).toEqual(["audio"]);
		await expectAccessible(ben.page);
	});

	await test.step("a change of network", async () => {
		await changeNetwork(ava);
		await Promise.all([ava, ben].map((person) => expectArriving(person, "audioEnergy")));
	});

	await tap(ava, "Minimize call");
	await send(ava, "The door code is 4711");
	await expectAccessible(ava.page);
	await tap(ava, "Return to call");

	await tap(ben, "Hang up");
	await expect(ben.page.getByLabel("PIN", { exact: true })).toBeVisible();
	await expect(ben.page.getByText("4711")).toHaveCount(0);
	for (const person of [ava, ben]) {
		await expect.poll(person.inUse).toEqual([]);
		await expect(rootOf(person)).not.toHaveAttribute("data-in-call");
	}
	await enterPin(ben);
	await expect(ben.page.getByRole("button", { name: "Contact info" })).toBeVisible();
});
