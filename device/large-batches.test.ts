import { createDisk } from "@/test/harness/disk";
import { withLargeBatches } from "./large-batches";

const KEYS = Array.from({ length: 2500 }, (_, index) => `key${index}`);
const allSetTo = (value: string) => Object.fromEntries(KEYS.map((key) => [key, value]));

/** A database on Android 11, whose power can be cut after a number of calls. */
function oldAndroid() {
	const disk = createDisk();
	const power = { callsLeft: Number.POSITIVE_INFINITY };
	const limited =
		<Batch extends object, Result>(call: (batch: Batch) => Promise<Result>) =>
		async (batch: Batch) => {
			if (Object.keys(batch).length > 999) throw new Error("too many SQL variables");
			if (power.callsLeft-- <= 0) throw new Error("no power");
			return call(batch);
		};
	const open = () =>
		withLargeBatches({
			getMany: limited(disk.getMany),
			setMany: limited(disk.setMany),
			removeMany: limited(disk.removeMany),
			clear: disk.clear,
		});
	return { disk, power, open };
}

test("thousands of keys, and megabytes of values, are written, read and removed at once", async () => {
	const { disk, open } = oldAndroid();
	const storage = open();
	const entries = allSetTo("x".repeat(1000));
	await storage.setMany(entries);
	await storage.setMany({ key7: "later" });
	expect(await storage.getMany(KEYS)).toEqual({ ...entries, key7: "later" });
	await storage.removeMany(KEYS);
	expect(disk.entries.size).toBe(0);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])("a crash after %i calls leaves all or none", async (calls) => {
	const { disk, power, open } = oldAndroid();
	const storage = open();
	await storage.setMany(allSetTo("old"));
	await storage.getMany(KEYS);

	power.callsLeft = calls;
	const [write] = await Promise.allSettled([
		storage.setMany(allSetTo("new")),
		storage.getMany(KEYS),
	]);
	power.callsLeft = Number.POSITIVE_INFINITY;
	const value = write.status === "fulfilled" ? "new" : "old";
	expect(await open().getMany(KEYS)).toEqual(allSetTo(value));
	expect(disk.entries.size).toBe(KEYS.length);
});
