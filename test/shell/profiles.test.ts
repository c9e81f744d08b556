import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { sendFile } from "@/src/actions/attachments";
import { addAndMessage, lookUp } from "@/src/actions/contacts";
import { sendText } from "@/src/actions/messages";
import { deleteProfile, joinServer } from "@/src/shell/profile-actions";
import { account } from "@/src/stores/account";
import { chats } from "@/src/stores/chats";
import { connectionStatus } from "@/src/stores/connection";
import { people } from "@/src/stores/people";
import { fakeMedia } from "../fakes/media";
import { eventually } from "../harness/eventually";
import { expectTexts, setUpWorld } from "../harness/world";
import { type App, expectTray, setUpApps } from "./support/apps";

const home = setUpWorld();
const office = setUpWorld();
const club = setUpWorld({ joinCode: "blue-heron-42" });
const install = setUpApps();

let app: App;
beforeEach(async () => {
	app = await install(home.server.url);
});

/** Profile 1 talks to Ben at home. Profile 2, in front, talks to Cy at the office. */
async function withWorkProfile() {
	const work = { serverUrl: office.server.url, label: "Nine to five" };
	await app.signUp("Dr Stone", work);
	const [ben, cy] = await Promise.all([home.join("Ben"), office.join("Cy")]);
	return { ben, cy, atHome: await app.beAddedBy(ben, "1"), atWork: await app.beAddedBy(cy, "2") };
}

test("all profiles receive at once, each into its own store, and a tap opens the right one", async () => {
	const { ben, cy, atHome, atWork } = await withWorkProfile();
	await app.shell.preferences.update({ showsPreviews: true });
	await app.restart();
	expect(app.front?.id).toBe("2");
	await ben.say(atHome, "dinner?");
	await expectTray(app, ["Ben · Ava | dinner?"]);
	await cy.say(atWork, "report?");
	await expectTray(app, ["Ben · Ava | dinner?", "Cy · Nine to five | report?"]);

	expect(["1", "2"].map((id) => app.client(id).store.ids(chats))).toEqual([[atHome], [atWork]]);
	expect(["1", "2"].map((id) => app.client(id).store.ids(people))).toEqual([[ben.id], [cy.id]]);
	app.device.notifier.tap(app.device.notifier.history[0]?.id ?? "");
	await eventually(() => expect(app.front?.id).toBe("1"));
});

test("a server learns nothing of the other profile, nor the label", async () => {
	await withWorkProfile();
	const tokens = await Promise.all(
		[home, office].map((world, index) =>
			eventually(async () => {
				const { id } = app.client(`${index + 1}`).identity;
				const rows = await world.server.query("select token from push_tokens where user_id = $1", [
					id,
				]);
				expect(rows).toHaveLength(1);
				return rows;
			}),
		),
	);
	expect(tokens[0]).not.toEqual(tokens[1]);

	const { identity, store } = app.client("1");
	const known = (await office.server.dumpText()) + office.server.logText();
	expect(known).toContain("Dr Stone");
	for (const fact of [
		identity.id,
		identity.publicKey,
		store.value(account).secureId,
		"Nine to five",
	])
		expect(known).not.toContain(fact);
});

test.each([{ isPaused: true }, { quietHours: { from: 0, until: 0 } }])(
	"with %j a profile's messages arrive unannounced",
	async (quiet) => {
		const { ben, cy, atHome, atWork } = await withWorkProfile();
		await app.shell.profiles.update("2", quiet);
		await cy.say(atWork, "report?");
		await eventually(() => expect(app.client("2").store.get(chats, atWork)?.unread).toBe(1));
		await ben.say(atHome, "dinner?");
		await expectTray(app, ["New message"]);
		expect(app.device.notifier.history[0]?.href).toContain(atHome);
	},
);

test("a server that is down, or a deleted profile, leaves the other whole", async () => {
	const { ben, atHome } = await withWorkProfile();
	await office.server.restart(async () => {
		await app.restart();
		await ben.say(atHome, "still there?");
		await expectTray(app, ["New message"]);
		await eventually(() => expect(app.client("2").store.value(connectionStatus)).toBe("offline"));
	});

	await deleteProfile(app.shell, "2");
	await app.restart();
	expect([app.front?.id, app.isLocked, app.tray]).toEqual(["1", true, ["New message"]]);
	await sendText(app.client(), atHome, "yes");
	await expectTexts(ben, atHome, ["still there?", "yes"]);
});

test("a database that doesn't answer holds up only its own profile, until it does", async () => {
	await app.signUp("Dr Stone");
	const reads = jest.spyOn(app.device.openStorage("alcove-1"), "getMany");
	await app.restart(() => reads.mockRejectedValue(new Error("disk I/O error")));
	expect(app.shell.profiles.get().map(({ trouble }) => trouble)).toEqual([
		"storage_failed",
		undefined,
	]);
	reads.mockRestore();
	await eventually(() => expect(app.client("1").store.value(account).displayName).toBe("Ava"));
});

test("a 401 for a profile that isn't in front gets a new token without locking", async () => {
	await app.signUp("Dr Stone");
	const before = await app.device.secrets.get("account.1");
	await home.server.query("delete from sessions where user_id = $1", [app.client("1").identity.id]);
	app.client("1").link.dial();
	await eventually(async () => expect(await app.device.secrets.get("account.1")).not.toBe(before));
	expect(app.isLocked).toBe(false);
});

test("a file is kept under its own profile only, and goes with it", async () => {
	const { cy, atWork } = await withWorkProfile();
	await addAndMessage(app.client("2"), await lookUp(app.client("2"), cy.secureId));
	const writes = jest.spyOn(app.device.openSealedFiles("2"), "write");
	const { plainFiles } = fakeMedia();
	const details = { type: "file", mime: "text/plain", name: "plan.txt", text: "" } as const;
	await sendFile(cy.client, plainFiles, atWork, { uri: plainFiles.add(Buffer.from("x")), details });
	await eventually(() => expect(writes).toHaveBeenCalled());
	const name = writes.mock.lastCall?.[0] ?? "";
	const isHeldBy = async (id: string) =>
		Boolean(await app.device.openSealedFiles(id).read(name, 0));

	expect([await isHeldBy("1"), await isHeldBy("2")]).toEqual([false, true]);
	await deleteProfile(app.shell, "2");
	expect(await isHeldBy("2")).toBe(false);
});

test("a sixth profile is refused, and a freed place starts blank", async () => {
	for (const name of ["Two", "Three", "Four", "Five"]) await app.signUp(name, { label: name });
	await expect(app.signUp("Six")).rejects.toThrow("up to 5 profiles");
	await app.shell.profiles.update("3", { isPaused: true });
	await deleteProfile(app.shell, "3");
	await app.signUp("Six");
	expect(app.front).toMatchObject({ id: "3", settings: { label: null, isPaused: false } });
});

test("each way that joining a server can fail has its own message, and adds no profile", async () => {
	const about = (version: number) =>
		JSON.stringify({ product: "alcove", version, needsJoinCode: false, now: 0 });
	const pages: Record<string, string> = { "/newer/about": about(999), "/older/about": about(0) };
	const other = createServer(({ url = "" }, response) => response.end(pages[url] ?? "<html>"));
	await once(other.listen(0, "127.0.0.1"), "listening");
	const host = `127.0.0.1:${(other.address() as AddressInfo).port}`;
	const join = (address: string, joinCode = "") => joinServer(app.shell, { address, joinCode });

	try {
		await expect(join(host)).rejects.toThrow("isn’t an Alcove server");
		await expect(join(`${host}/newer`)).rejects.toThrow("Update the app");
		await expect(join(`${host}/older`)).rejects.toThrow("older version");
	} finally {
		other.close();
	}
	await club.server.restart(() => expect(join(club.server.url)).rejects.toThrow("Can’t reach"));
	await expect(join(club.server.url)).rejects.toThrow("needs a join code");
	await expect(join(club.server.url, "grey-heron")).rejects.toThrow("isn’t right");
	expect(app.shell.profiles.get()).toHaveLength(1);

	await join(` ${club.server.url.replace("http://", "")}/ `, "Blue Heron 42");
	expect(app.front).toMatchObject({ id: "2", settings: { serverUrl: club.server.url } });
});
