import { giveWay, mapYielding } from "./yielding";

test("slow work lets a waiting event through before it goes on, and quick work doesn't wait", async () => {
	async function orderWith(millisecondsEach: number) {
		const order: string[] = [];
		const elapsed = () => order.length * millisecondsEach;
		const event = setImmediate(() => order.push("touch"));
		await mapYielding({ now: elapsed, monotonic: elapsed }, ["a", "b"], (item) => order.push(item));
		clearImmediate(event);
		return order;
	}
	expect(await orderWith(12)).toEqual(["a", "touch", "b"]);
	expect(await orderWith(1)).toEqual(["a", "b"]);
});

test("work goes on while timers stand still, as they do in the background on Android", async () => {
	jest.useFakeTimers({ doNotFake: ["setImmediate"] });
	await giveWay();
	expect(jest.getTimerCount()).toBe(0);
	jest.useRealTimers();
});
