import { mapYielding } from "./yielding";

test("slow work gives way before it goes on, and quick work doesn't", async () => {
	async function orderWith(millisecondsEach: number) {
		const order: string[] = [];
		const elapsed = () => order.length * millisecondsEach;
		const giveWay = async () => void order.push("touch");
		await mapYielding({ now: elapsed, monotonic: elapsed, giveWay }, ["a", "b"], (item) =>
			order.push(item),
		);
		return order;
	}
	expect(await orderWith(12)).toEqual(["a", "touch", "b"]);
	expect(await orderWith(1)).toEqual(["a", "b"]);
});
