import type { BrowserContext, Locator, Page } from "@playwright/test";
import type { Cable } from "@/test/harness/cable";

/** One device running the app, and what can happen to it from outside. */
export interface Phone {
	page: Page;
	/** The way to the server, to cut or stall while the phone still believes it has a network. */
	cable: Cable;
	/** The buttons in the notification tray, newest first. */
	notifications: Locator;
	/** The addresses that the app has handed to the system's browser. */
	openedLinks: string[];
	/** Cuts open sockets too. The app can still be restarted, as on a phone. */
	goOffline(): Promise<void>;
	goOnline(): Promise<void>;
	background(): Promise<void>;
	foreground(): Promise<void>;
	/** Ends the app, and leaves the page where it can reach the app's storage. */
	quit(): Promise<void>;
	/** As on iOS: the app's data goes, and its secrets stay. */
	uninstall(): Promise<void>;
	/** A cold start, at the given route. */
	restart(route?: string): Promise<void>;
	/** Everything that the device has stored, secrets included. */
	storedText(): Promise<string>;
}

export async function createPhone(context: BrowserContext, cable: Cable): Promise<Phone> {
	const page = await context.newPage();
	const openedLinks: string[] = [];
	await page.exposeFunction("open", (url: string) => openedLinks.push(url));

	function announceNetwork(isOnline: boolean): Promise<void> {
		return page.evaluate((value) => {
			Object.defineProperty(navigator, "onLine", { value, configurable: true });
			dispatchEvent(new Event(value ? "online" : "offline"));
		}, isOnline);
	}

	function announceVisibility(state: DocumentVisibilityState): Promise<void> {
		return page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		}, state);
	}

	async function quit(): Promise<void> {
		const blank = { contentType: "text/html", body: '<link rel="icon" href="data:,">' };
		await page.route("/blank", (route) => route.fulfill(blank), { times: 1 });
		await page.goto("/blank");
	}

	return {
		page,
		cable,
		notifications: page
			.getByRole("complementary", { name: "Notification tray" })
			.getByRole("button"),
		openedLinks,
		goOffline() {
			cable.cut();
			return announceNetwork(false);
		},
		goOnline() {
			cable.mend();
			return announceNetwork(true);
		},
		background: () => announceVisibility("hidden"),
		foreground: () => announceVisibility("visible"),
		quit,
		async uninstall() {
			await quit();
			await page.evaluate(async () => {
				for (const { name = "" } of await indexedDB.databases()) {
					await new Promise((done) =>
						indexedDB.deleteDatabase(name).addEventListener("success", done),
					);
				}
			});
		},
		async restart(route = "/") {
			await page.goto(route);
		},
		storedText: async () => JSON.stringify(await context.storageState({ indexedDB: true })),
	};
}
