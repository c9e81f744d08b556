import { deleteAccount } from "@/src/actions/enrolment";
import { discardEarlierInstall } from "@/src/shell/forgotten-pin";
import { deleteProfile, forgetProfile } from "@/src/shell/profile-actions";
import { askAbout } from "@/src/shell/servers";
import { account } from "@/src/stores/account";
import { chats } from "@/src/stores/chats";
import { connectionStatus, sessionStatus } from "@/src/stores/connection";
import { migrations } from "@/src/stores/migrations";
import { eventually } from "../harness/eventually";
import { setUpWorld } from "../harness/world";
import { type App, expectTray, PIN, setUpApps } from "./support/apps";

const world = setUpWorld();
const install = setUpApps();
const SECRETS = ["lock", "preferences", "profile.1", "account.1"];

let app: App;
beforeEach(async () => {
	app = await install(world.server.url);
});

const database = () => app.device.openStorage("alcove-1");
const storedSecrets = () => Promise.all(SECRETS.map(app.device.secrets.get));
const ownAccount = () => app.client().store.value(account);

async function expectFreshInstall() {
	expect([app.front, app.isLocked]).toEqual([undefined, false]);
	expect(await storedSecrets()).toEqual(SECRETS.map(() => null));
	expect(await database().getMany(["format"])).toEqual({ format: null });
}

test("secure storage that throws is waited for, and no key is replaced", async () => {
	const before = await storedSecrets();
	await app.relaunch(() => {
		app.device.secrets.failures.reads = Number.POSITIVE_INFINITY;
	});
	await eventually(() => expect(app.shell.startup.get()).toBe("waiting"));
	app.device.secrets.failures.reads = 0;
	await app.ready();
	expect([app.isLocked, ownAccount().displayName]).toEqual([true, "Ava"]);
	expect(await storedSecrets()).toEqual(before);
});

test("secrets without data stay behind the PIN, and give the account back", async () => {
	const before = ownAccount();
	await app.restart(database().clear);
	expect([app.isLocked, app.front?.trouble]).toEqual([true, "data_lost"]);
	await app.shell.profiles.recover("1");
	expect(ownAccount()).toEqual(before);
});

test("only secrets without data can be dropped without the PIN", async () => {
	await discardEarlierInstall(app.shell);
	expect(app.front?.client).toBeDefined();
	await app.restart(database().clear);
	await discardEarlierInstall(app.shell);
	await expectFreshInstall();
});

test("data without secrets is kept until the user starts again", async () => {
	await app.restart(() => Promise.all(SECRETS.map(app.device.secrets.remove)));
	await app.restart();
	expect([app.isLocked, app.front?.trouble]).toEqual([false, "keys_lost"]);
	await forgetProfile(app.shell, "1");
	await expectFreshInstall();
	await app.signUp("Ava again");
	expect(ownAccount().displayName).toBe("Ava again");
});

test("a damaged store is reported, and the account can carry on without it", async () => {
	const before = ownAccount();
	await app.restart(async () => {
		await database().clear();
		await database().setMany({ format: "1" });
	});
	expect(app.front?.trouble).toBe("store_damaged");
	await app.shell.profiles.recover("1");
	expect(ownAccount()).toEqual(before);
});

test("a failed migration changes nothing, and can be tried again", async () => {
	migrations.push(async (tx) => {
		tx.set(account, account.initial);
		throw new Error("halfway");
	});
	await app.restart().finally(() => migrations.pop());
	expect(app.front?.trouble).toBe("migration_failed");
	await app.shell.profiles.open();
	expect(ownAccount().displayName).toBe("Ava");
});

test("a store or a lock from a newer version is left untouched", async () => {
	await app.restart(() => database().setMany({ format: "99" }));
	expect(app.front?.trouble).toBe("store_too_new");
	await app.relaunch(() => app.device.secrets.set("lock", '{"version":99}'));
	await eventually(() => expect(app.shell.startup.get()).toBe("too_new"));
	expect(app.isLocked).toBe(true);
	expect(await database().getMany(["format"])).toEqual({ format: "99" });
});

test("a 401 locks the app and gets a new token, and one soon after only the token", async () => {
	for (const isLocked of [true, false]) {
		const before = await app.device.secrets.get("account.1");
		await world.server.query("delete from sessions where user_id = $1", [ownAccount().id]);
		app.client().link.dial();
		await eventually(async () => {
			expect(await app.device.secrets.get("account.1")).not.toBe(before);
			expect(app.client().store.value(connectionStatus)).toBe("online");
		});
		expect(app.isLocked).toBe(isLocked);
		await app.shell.lock.unlock(PIN);
	}
});

test("a token that arrives after its profile was erased doesn't bring the keys back", async () => {
	const { id } = ownAccount();
	const session = () =>
		world.server.query("select token_hash from sessions where user_id = $1", [id]);
	const before = await session();
	app.client().store.set(sessionStatus, "renewing");
	await forgetProfile(app.shell, "1");
	await eventually(async () => expect(await session()).not.toEqual(before));
	await askAbout(world.server.url);
	await expectFreshInstall();
});

test("an account that its server has lost keeps its chats", async () => {
	const ben = await world.join("Ben");
	const chat = await app.beAddedBy(ben);
	await ben.say(chat, "hello");
	await expectTray(app, ["New message"]);
	await deleteAccount({ ...app.device, profileId: "1" });
	await eventually(() => expect(app.client().store.value(sessionStatus)).toBe("gone"));
	expect(app.client().store.get(chats, chat)?.unread).toBe(1);
});

test("deleting the account erases nothing until the server has, and then everything", async () => {
	const ben = await world.join("Ben");
	await ben.say(await app.beAddedBy(ben), "hello");
	await expectTray(app, ["New message"]);
	const { secureId } = ownAccount();
	await world.server.restart(() =>
		expect(deleteProfile(app.shell, "1")).rejects.toMatchObject({ code: "offline" }),
	);
	expect(ownAccount().secureId).toBe(secureId);

	await deleteProfile(app.shell, "1");
	await expectFreshInstall();
	await expectTray(app, []);
	await eventually(() => expect(app.device.state.isConnectedInBackground).toBe(false));
	expect(await world.server.dumpText()).not.toContain(secureId);
});
