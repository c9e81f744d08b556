import { eraseWithoutPin, requestErasure } from "@/src/shell/forgotten-pin";
import { eventually } from "../harness/eventually";
import { setUpWorld } from "../harness/world";
import { type App, PIN, setUpApps } from "./support/apps";

const world = setUpWorld();
const install = setUpApps();
const HOUR = 3_600_000;

let app: App;
beforeEach(async () => {
	app = await install(world.server.url);
});

const lockedFor = () => app.shell.lock.settings.get().lockedFor;

async function guessWrong(times: number) {
	for (let guess = 0; guess < times; guess++)
		await expect(app.shell.lock.unlock("000000")).rejects.toThrow("Wrong PIN");
}

test("a cold start is locked until the PIN, which is stored only as a salted hash", async () => {
	const first = app.shell.lock.settings.get().pin;
	await app.shell.lock.setPin(PIN);
	expect(app.shell.lock.settings.get().pin?.hash).not.toBe(first?.hash);
	expect(await app.device.secrets.get("lock")).not.toContain(PIN);
	await expect(app.shell.lock.setPin("12345")).rejects.toThrow("6 digits");

	await app.restart();
	await guessWrong(1);
	expect(app.isLocked).toBe(true);
	await app.shell.lock.unlock(PIN);
	expect(app.isLocked).toBe(false);
});

test("the fifth wrong PIN locks for 60 s, each further one doubles it, and success resets it", async () => {
	await app.restart();
	await guessWrong(4);
	expect(lockedFor()).toBe(0);
	for (const lockout of [60_000, 120_000, 240_000]) {
		await guessWrong(1);
		expect(lockedFor()).toBe(lockout);
		app.device.clock.advance(lockout - 1);
		await expect(app.shell.lock.unlock(PIN)).rejects.toMatchObject({ code: "rate_limited" });
		app.device.clock.advance(1);
	}
	await app.shell.lock.unlock(PIN);
	await guessWrong(4);
	expect(lockedFor()).toBe(0);
});

test("guesses made at once, or under Change PIN, count like any others", async () => {
	await Promise.allSettled(Array.from({ length: 9 }, () => app.shell.lock.verify("000000")));
	expect(app.shell.lock.settings.get()).toMatchObject({ failedAttempts: 5, lockedFor: 60_000 });
});

test("a guess that can't be counted isn't compared", async () => {
	await app.restart();
	app.device.secrets.failures.writes = 1;
	await expect(app.shell.lock.unlock(PIN)).rejects.toMatchObject({ code: "storage_failed" });
	expect(app.isLocked).toBe(true);
});

test("a changed clock and a restart leave a lockout exactly the time that it had left", async () => {
	await app.restart();
	await guessWrong(5);
	app.device.clock.advance(20_000);
	await eventually(() => expect(lockedFor()).toBe(40_000));

	for (const shift of [HOUR, -365 * 24 * HOUR]) {
		await app.restart(() => app.device.clock.shiftDate(shift));
		expect(lockedFor()).toBe(40_000);
		await expect(app.shell.lock.unlock(PIN)).rejects.toMatchObject({ code: "rate_limited" });
	}
	app.device.clock.advance(40_000);
	await app.shell.lock.unlock(PIN);
	expect(app.isLocked).toBe(false);
});

test.each([
	["59 s", "advance", 59_999, false],
	["60 s", "advance", 60_000, true],
	["an hour asleep", "shiftDate", HOUR, true],
	["the clock being set back", "shiftDate", -HOUR, true],
] as const)("in the background for %s", async (_, move, milliseconds, isLocked) => {
	app.device.lifecycle.enter("background");
	app.device.clock[move](milliseconds);
	app.device.lifecycle.enter("active");
	expect(app.isLocked).toBe(isLocked);
});

test("biometrics unlock only if enabled, accepted and outside a lockout", async () => {
	const { biometrics, clock } = app.device;
	const { lock } = app.shell;
	lock.engage();
	await lock.unlockWithBiometrics();
	expect([app.isLocked, biometrics.prompts]).toEqual([true, 0]);

	await lock.setBiometrics(true);
	biometrics.isAccepting = false;
	await lock.unlockWithBiometrics();
	biometrics.isAccepting = true;
	await guessWrong(5);
	await lock.unlockWithBiometrics();
	expect([app.isLocked, biometrics.prompts]).toEqual([true, 2]);

	clock.advance(60_000);
	await eventually(() => expect(lockedFor()).toBe(0));
	await lock.unlockWithBiometrics();
	expect(app.isLocked).toBe(false);
});

test("screen capture is blocked by default, and off screen whatever the switch says", async () => {
	const isBlocked = (value: boolean) =>
		eventually(() => expect(app.device.state.isCaptureBlocked).toBe(value));
	await isBlocked(true);
	await app.shell.preferences.update({ blocksCapture: false });
	await isBlocked(false);
	app.device.lifecycle.enter("background");
	await isBlocked(true);
});

test("Forgot PIN waits a day by the server's clock, and the right PIN cancels it", async () => {
	const userId = app.client().identity.id;
	await app.restart();
	await requestErasure(app.shell);
	app.device.clock.shiftDate(48 * HOUR);
	await expect(eraseWithoutPin(app.shell)).rejects.toThrow("The wait ends in 24 h");
	await app.shell.lock.unlock(PIN);
	expect(app.shell.lock.settings.get().eraseAt).toBeNull();

	await app.restart();
	await requestErasure(app.shell);
	const tomorrow = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 24 * HOUR);
	await eraseWithoutPin(app.shell).finally(() => tomorrow.mockRestore());
	expect([app.front, app.isLocked]).toEqual([undefined, false]);
	expect(await world.server.query("select 1 from users where id = $1", [userId])).toEqual([]);
});
