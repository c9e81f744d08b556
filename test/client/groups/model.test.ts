import fc from "fast-check";
import { addMembers, leaveGroup, promoteMember, removeMember } from "@/src/actions/groups";
import { groups } from "@/src/stores/groups";
import { queue } from "@/src/stores/outbox";
import { hasLeft } from "@/src/stores/participants";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";
import { expectPosts, expectRoster, found, groupOf } from "./support";

const world = setUpWorld();

const NAMES = ["Ava", "Ben", "Cy", "Dee", "Eli"];
const MOVES = [
	"send",
	"send",
	"send",
	"add",
	"add",
	"remove",
	"promote",
	"leave",
	"flip",
	"flip",
] as const;
const someone = fc.nat(NAMES.length - 1);
const step = fc.record({ move: fc.constantFrom(...MOVES), actor: someone, target: someone });

/** The group as the rules say it must be, kept without any of the app's code. */
class Model {
	members: Member[];
	admins: Member[];
	readonly eras: { from: number; members: Member[] }[];

	constructor(members: Member[]) {
		this.members = members;
		this.admins = members.slice(0, 1);
		this.eras = [{ from: 0, members }];
	}

	drop(member: Member): void {
		this.members = this.members.filter((each) => each !== member);
		this.admins = this.admins.filter((each) => each !== member);
		if (this.admins.length === 0) this.admins = this.members.slice(0, 1);
	}

	had(member: Member, stamp: number): boolean {
		return this.eras.findLast(({ from }) => from < stamp)?.members.includes(member) === true;
	}
}

async function play(everyone: Member[], steps: { move: string; actor: number; target: number }[]) {
	const pick = (from: Member[], index: number) => from[index % from.length];
	const model = new Model(everyone.slice(0, 3));
	const group = await found(everyone[0] as Member, everyone.slice(1, 3));
	const offline = new Set<Member>();
	const online = (members: Member[]) => members.filter((member) => !offline.has(member));
	const texts = new Map<string, string>();

	// Sends are never waited for, so they race with the changes.
	async function change(actor: Member, perform: () => Promise<void>): Promise<void> {
		const reaches = (epoch: number) =>
			eventually(() => expect(groupOf(actor, group).epoch).toBe(epoch));
		await reaches(model.eras.length);
		await perform();
		await reaches(model.eras.length + 1);
		model.eras.push({ from: groupOf(actor, group).stamp, members: model.members });
	}

	for (const { move, actor, target } of steps) {
		const anyone = everyone[actor] as Member;
		const admin = pick(online(model.admins), actor);
		const leaver = pick(online(model.members), actor);
		const insider = pick(
			model.members.filter((each) => each !== admin),
			target,
		);
		const outsider = pick(
			everyone.filter((each) => !model.members.includes(each)),
			target,
		);
		const { store } = anyone.client;

		if (move === "send" && store.get(groups, group) && !hasLeft(store, group)) {
			const text = `Message ${texts.size}`;
			texts.set((await anyone.say(group, text)).id, text);
		} else if (move === "flip" && offline.delete(anyone)) {
			await anyone.goOnline();
		} else if (move === "flip") {
			offline.add(anyone);
			await anyone.goOffline();
		} else if (move === "add" && admin && outsider) {
			model.members = [...model.members, outsider];
			await change(admin, () => addMembers(admin.client, group, [outsider.id]));
		} else if (move === "remove" && admin && insider) {
			model.drop(insider);
			await change(admin, () => removeMember(admin.client, group, insider.id));
		} else if (move === "promote" && admin && insider && !model.admins.includes(insider)) {
			model.admins.push(insider);
			await change(admin, () => promoteMember(admin.client, group, insider.id));
		} else if (move === "leave" && leaver && model.members.length > 1) {
			model.drop(leaver);
			await change(leaver, () => leaveGroup(leaver.client, group));
		}
	}

	await Promise.all([...offline].map((member) => member.goOnline()));
	await eventually(() =>
		expect(everyone.flatMap(({ client }) => client.store.ids(queue))).toEqual([]),
	);
	const stored = await world.server.query(
		"select id, stamp from messages where id = any($1) order by stamp",
		[[...texts.keys()]],
	);
	for (const member of everyone) {
		if (model.members.includes(member))
			await expectRoster(member, group, model.members, model.admins);
		else if (model.eras.some(({ members }) => members.includes(member)))
			await eventually(() => expect(hasLeft(member.client.store, group)).toBe(true));

		const due = stored.filter(({ stamp }) => model.had(member, Number(stamp)));
		await expectPosts(
			member,
			group,
			due.map(({ id }) => texts.get(id) ?? ""),
		);
		const unsent = (await member.history(group)).flatMap((message) => message.unsent ?? []);
		expect(unsent).toEqual(unsent.map(() => ({ state: "refused", reason: "not_a_member" })));
	}
}

test("after any changes, sends and offline spells, each member has exactly what was sent while they belonged", async () => {
	const everyone = await Promise.all(NAMES.map((name) => world.join(name)));
	for (const member of everyone)
		for (const other of everyone) if (other !== member) await member.add(other);

	const steps = fc.array(fc.noBias(step), { minLength: 60, maxLength: 60 });
	await fc.assert(
		fc.asyncProperty(steps, (chosen) => play(everyone, chosen)),
		{ seed: 50, numRuns: Number(process.env.GROUP_MODEL_RUNS ?? 3), endOnFailure: true },
	);
}, 600_000);
