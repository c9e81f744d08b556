import { saveProfile } from "@/src/actions/account";
import { addAndMessage, lookUp } from "@/src/actions/contacts";
import type { Client } from "@/src/client";
import { createShell, type Shell } from "@/src/shell";
import { addProfile, frontOf } from "@/src/shell/profile-actions";
import type { NewProfile } from "@/src/shell/profiles";
import { account } from "@/src/stores/account";
import { DEFAULT_TIMING } from "@/src/support/timing";
import { createFakeDevice, type FakeDevice } from "@/test/fakes/device";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";

export const PIN = "123456";
const TIMING = { ...DEFAULT_TIMING, firstRetry: 10, longestRetry: 100, oneTimePrekeys: 6 };

/** The whole app, without screens, on a phone that the test controls. */
export class App {
	shell: Shell;

	constructor(readonly device: FakeDevice) {
		this.shell = createShell(device, TIMING);
	}

	get front() {
		return frontOf(this.shell.profiles.get(), this.shell.preferences.get());
	}

	get isLocked(): boolean {
		return this.shell.lock.isLocked.get();
	}

	/** What the tray shows, oldest first. */
	get tray(): string[] {
		return [...this.device.notifier.tray.values()].map(({ title, body }) =>
			body ? `${title} | ${body}` : title,
		);
	}

	client(id = this.front?.id ?? ""): Client {
		const client = this.shell.profiles.find(id)?.client;
		if (!client) throw new Error("That profile isn't open");
		return client;
	}

	ready(): Promise<void> {
		return eventually(() => expect(this.shell.startup.get()).toBe("ready"));
	}

	async restart(whileClosed?: () => unknown): Promise<void> {
		await this.relaunch(whileClosed);
		await this.ready();
	}

	/** A restart that doesn't wait for start-up. */
	async relaunch(whileClosed?: () => unknown): Promise<void> {
		await this.shell.close();
		await whileClosed?.();
		this.shell = createShell(this.device, TIMING);
	}

	async signUp(displayName: string, profile: Partial<NewProfile> = {}): Promise<void> {
		await addProfile(this.shell, { serverUrl: this.device.serverUrl, ...profile });
		await saveProfile(this.client(), { displayName });
	}

	/** Has `member` add one of the profiles, and gives their chat's id. */
	async beAddedBy({ client }: Member, id?: string): Promise<string> {
		const { secureId } = this.client(id).store.value(account);
		return addAndMessage(client, await lookUp(client, secureId));
	}
}

/** Gives a function that installs the app and signs Ava up. Apps close after each test. */
export function setUpApps(): (serverUrl: string) => Promise<App> {
	const apps: App[] = [];
	afterEach(async () => {
		const closing = apps.splice(0);
		await Promise.all(closing.map((app) => app.shell.close()));
		const logged = closing.flatMap((app) => app.device.state.logged);
		expect(logged.filter((line) => line.startsWith("error"))).toEqual([]);
	});

	return async (serverUrl) => {
		const app = new App(await createFakeDevice({ serverUrl }));
		apps.push(app);
		await app.ready();
		await app.signUp("Ava");
		await app.shell.lock.setPin(PIN);
		await app.shell.notifications.requestPermission();
		return app;
	};
}

export function expectTray(app: App, shown: string[]): Promise<void> {
	return eventually(() => expect(app.tray).toEqual(shown));
}
