import { setImmediate as nextTurn } from "node:timers/promises";
import { Platform } from "react-native";
import { giveWay } from "./give-way";

jest.mock("react-native", () => ({ Platform: {} }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }).advanceTimersByTime(1000));
afterEach(() => jest.useRealTimers());

test("on Android, work goes on while timers stand still, as they do in the background", async () => {
	Object.assign(Platform, { OS: "android" });
	await giveWay();
	expect(jest.getTimerCount()).toBe(0);
});

test("on iOS, work waits for the timers now and then, but not each time", async () => {
	Object.assign(Platform, { OS: "ios" });
	const resume = jest.fn();
	const waiting = giveWay().then(resume);
	await nextTurn();
	expect(resume).not.toHaveBeenCalled();
	jest.runOnlyPendingTimers();
	await waiting;

	await giveWay();
	expect(jest.getTimerCount()).toBe(0);
});
