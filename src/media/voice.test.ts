import { clock } from "@/dev/headless/clock";
import { fakeMedia } from "@/test/fakes/media";
import { fakeLifecycle } from "@/test/fakes/system";
import type { PlainCopy } from "./plain-file";
import { play } from "./playback";
import { record } from "./recording";

const newPhone = () => ({
	...fakeMedia(),
	lifecycle: fakeLifecycle(),
	clock: { ...clock, monotonic: () => Date.now() },
});

const ignore = () => {};
const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);
const sound: PlainCopy = (playFile) => playFile("file:///note.m4a");
const FROM_START = { positionMs: 0, rate: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("recording", () => {
	test("a take is as long as the clock says, whatever the recorder thinks", async () => {
		const onMeter = jest.fn();
		const { stop, take } = record(newPhone(), onMeter);
		await pass(10_000);
		stop();
		expect((await take).details).toMatchObject({
			durationMs: 10_000,
			waveform: Array(36).fill(60),
		});
		expect(onMeter).toHaveBeenCalledWith({ elapsedMs: 200, levels: [60, 60] });
	});

	test.each([
		{ what: "a tap", held: 150, bytes: 500, code: "take_too_short" },
		{ what: "a take of no bytes", held: 5000, bytes: 0, code: "take_empty" },
	])("$what says why, and leaves nothing", async ({ held, bytes, code }) => {
		const phone = newPhone();
		phone.microphone.sound = new Uint8Array(bytes);
		const { stop, take } = record(phone, ignore);
		await pass(held);
		stop();
		await expect(take).rejects.toMatchObject({ code });
		expect(phone.microphone.isOn).toBe(false);
		expect(phone.plainFiles.contents.size).toBe(0);
	});

	test("stops by itself at five minutes, and keeps the take", async () => {
		const phone = newPhone();
		const { take } = record(phone, ignore);
		await pass(301_000);
		expect(phone.microphone.isOn).toBe(false);
		expect((await take).details.durationMs).toBe(300_000);
	});

	test("stops when the app is left, and keeps the take", async () => {
		const phone = newPhone();
		const { take } = record(phone, ignore);
		await pass(3000);
		phone.lifecycle.enter("background");
		expect((await take).details.durationMs).toBe(3000);
	});

	test("a call gets the microphone free, keeps the take, and holds off the next", async () => {
		const phone = newPhone();
		const { take } = record(phone, ignore);
		await pass(3000);
		const release = await phone.audioFocus.holdForCall();
		expect(phone.microphone.isOn).toBe(false);
		expect(phone.plainFiles.contents.has((await take).uri)).toBe(true);

		await expect(record(phone, ignore).take).rejects.toMatchObject({ code: "in_call" });
		release();
		record(phone, ignore);
		await pass(0);
		expect(phone.microphone.isOn).toBe(true);
	});
});

describe("playback", () => {
	test("starts at its cue, follows seeks and speeds, and rewinds at the end", async () => {
		const phone = newPhone();
		const onPosition = jest.fn();
		const playback = play(phone, sound, { positionMs: 4000, rate: 1.5 }, onPosition);
		await pass(0);
		const [player] = phone.players;
		expect(player).toMatchObject({ isPlaying: true, positionMs: 4000, rate: 1.5 });

		playback.seek(1000);
		playback.setRate(2);
		player?.report({ state: "playing", positionMs: 1200 });
		player?.report({ state: "ended", positionMs: 9000 });
		await playback.ended;
		expect(player).toMatchObject({ isPlaying: false, positionMs: 1000, rate: 2 });
		expect(onPosition.mock.calls).toEqual([[1200], [0]]);
	});

	test("one note plays at a time, and none in a call", async () => {
		const phone = newPhone();
		const playing = () => phone.players.map(({ isPlaying }) => isPlaying);
		play(phone, sound, FROM_START, ignore);
		play(phone, sound, FROM_START, ignore);
		await pass(0);
		expect(playing()).toEqual([false, true]);
		await phone.audioFocus.holdForCall();
		expect(playing()).toEqual([false, false]);
	});

	test("a sound that the phone can't decode says so", async () => {
		const phone = newPhone();
		const { ended } = play(phone, sound, FROM_START, ignore);
		await pass(0);
		phone.players[0]?.report({ state: "failed", positionMs: 0 });
		await expect(ended).rejects.toMatchObject({ code: "unplayable" });
	});
});
