import { expect } from "@playwright/test";
import { type CallProbe, probeCalls, type Traffic } from "./call-probe";
import { named, type Person, startChat, tap } from "./steps";

export type Caller = Person & CallProbe;

export async function asCaller(person: Person | Promise<Person>): Promise<Caller> {
	return { ...(await person), ...(await probeCalls(await person)) };
}

/** More of it goes on arriving, from each of that many others. */
export async function expectArriving(
	{ traffic }: CallProbe,
	measure: keyof Pick<Traffic, "audioEnergy" | "framesDecoded">,
	peerCount = 1,
): Promise<void> {
	// Silence has a little energy too. One beep of the fake microphone has far more.
	const least = measure === "audioEnergy" ? 0.001 : 3;
	await expect.poll(traffic).toHaveLength(peerCount);
	const before = await traffic();
	await expect
		.poll(async () => {
			const gains = (await traffic()).map(
				(now, index) => now[measure] - (before[index]?.[measure] ?? 0),
			);
			return gains.filter((gain) => gain >= least).length;
		})
		.toBe(peerCount);
}

/** From the chat list to a new group's conversation, adding each member as a contact on the way. */
export async function startGroup(admin: Person, name: string, members: Person[]): Promise<void> {
	const { page } = admin;
	for (const member of members) {
		await startChat(admin, member);
		await tap(admin, "Back");
	}
	await tap(admin, "New chat", "New group");
	await page.getByRole("textbox", { name: "Group name" }).fill(name);
	for (const member of members) await page.getByRole("checkbox", named(member)).click();
	await tap(admin, "Create group");
	await expect(page.getByRole("button", { name: "Group info" })).toBeVisible();
}

/** Takes the phone off the network and back, and waits for its connection to restart ICE. */
export async function changeNetwork(caller: Caller): Promise<void> {
	const iceUsername = async () => (await caller.traffic())[0]?.iceUsername;
	const before = await iceUsername();
	await caller.goOffline();
	await caller.goOnline();
	await expect.poll(iceUsername).not.toBe(before);
}
