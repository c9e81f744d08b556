import sodium from "libsodium-wrappers-sumo";
import { clock } from "@/dev/headless/clock";
import { createDisk, type Disk } from "@/test/harness/disk";
import { liveValue, savedTable, shelf } from "./definitions";
import { type Migration, Store } from "./store";

const names = savedTable<string>("names");
const notes = shelf<string>("notes");
const mood = liveValue("mood", "calm");

let disk: Disk;

const open = (migrations: Migration[] = [], key = new Uint8Array(32)) =>
	Store.open({ storage: disk, sodium, clock, key, migrations });

const contentsOf = async (store: Store) => [
	store.get(names, "a"),
	await store.transact((tx) => tx.read(notes, "a")),
];

beforeEach(async () => {
	await sodium.ready;
	disk = createDisk();
	await (await open()).transact((tx) => {
		tx.put(names, "a", "Ava");
		tx.write(notes, "a", "note");
		tx.set(mood, "busy");
	});
});

test("saved data outlives the app and live data doesn't", async () => {
	const store = await open();
	expect(await contentsOf(store)).toEqual(["Ava", "note"]);
	expect(store.value(mood)).toBe("calm");
});

test("a write that fails changes nothing, in memory either", async () => {
	const store = await open();
	disk.isFull = true;
	const change = store.transact((tx) => {
		tx.put(names, "a", "Eve");
		tx.write(notes, "a", undefined);
	});
	await expect(change).rejects.toMatchObject({ code: "storage_failed" });
	expect(await contentsOf(store)).toEqual(["Ava", "note"]);
});

test("part of a transaction can fail while the rest stands", async () => {
	const followUp = jest.fn();
	await (await open()).transact(async (tx) => {
		tx.put(names, "a", "Ada");
		const part = tx.allOrNothing(async () => {
			await tx.allOrNothing(async () => tx.put(names, "a", "Eve"));
			tx.put(names, "a", undefined);
			tx.write(notes, "a", "half done");
			tx.finishWith("step", followUp);
			tx.afterCommit(followUp);
			throw new Error("no");
		});
		await expect(part).rejects.toThrow("no");
	});
	expect(await contentsOf(await open())).toEqual(["Ada", "note"]);
	expect(followUp).not.toHaveBeenCalled();
});

test("an item is found even if a read beside it pushes it out of the cache", async () => {
	await (await open()).transact((tx) => tx.write(notes, "long", "x".repeat(1024 * 1024)));
	const store = await open();
	await contentsOf(store);
	const [, found] = await store.transact((tx) =>
		Promise.all([tx.read(notes, "long"), tx.readMany(notes, ["a", "b"])]),
	);
	expect(found).toEqual(["note", undefined]);
});

test("another key, or values swapped on disk, stop the store from opening", async () => {
	await expect(open([], new Uint8Array(32).fill(1))).rejects.toMatchObject({
		code: "store_damaged",
	});
	const sealed = [...disk.entries].filter(([slot]) => slot !== "format");
	for (const [index, [slot]] of sealed.entries())
		disk.entries.set(slot, sealed.at(index - 1)?.[1] ?? "");
	await expect(open()).rejects.toMatchObject({ code: "store_damaged" });
});

describe("migrations", () => {
	const shout: Migration = async (tx) => tx.put(names, "a", `${tx.get(names, "a")}!`);

	test("each runs once", async () => {
		await open([shout]);
		expect((await open([shout])).get(names, "a")).toBe("Ava!");
	});

	test("a failed one undoes those before it", async () => {
		const before = new Map(disk.entries);
		await expect(open([shout, () => Promise.reject(new Error())])).rejects.toMatchObject({
			code: "migration_failed",
		});
		expect(disk.entries).toEqual(before);
	});

	test("a store from a newer version is left untouched", async () => {
		await open([shout]);
		const before = new Map(disk.entries);
		await expect(open()).rejects.toMatchObject({ code: "store_too_new" });
		expect(disk.entries).toEqual(before);
	});
});
