import { mapYielding } from "./yielding";

test("slow work lets a waiting timer run before it goes on, and quick work doesn't wait", async () => {
	async function orderWith(millisecondsEach: number) {
		const order: string[] = [];
		const elapsed = () => order.length * millisecondsEach;
		const timer = setTimeout(() => order.push("touch"), 0);
		await mapYielding({ now: elapsed, monotonic: elapsed }, ["a", "b"], (item) => order.push(item));
		clearTimeout(timer);
		return order;
	}
	expect(await orderWith(12)).toEqual(["a", "touch", "b"]);
	expect(await orderWith(1)).toEqual(["a", "b"]);
});
