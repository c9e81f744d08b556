import { addMembers, promoteMember } from "@/src/actions/groups";
import type { Member } from "@/test/harness/member";
import { expectTicks, setUpWorld } from "@/test/harness/world";
import { expectPosts, expectRoster, found, groupOf } from "./support";

const world = setUpWorld();

test("two adds race for the fiftieth place, and then 4,000 emoji reach everyone in order", async () => {
	const patient = { timing: { timeout: 60_000, oneTimePrekeys: 0 } };
	const { ava, ben } = await world.pair({ ava: patient, ben: patient });
	const rest: Member[] = [];
	while (rest.length < 47) rest.push(await world.join(`Member ${rest.length}`, patient));
	const [yan, zoe] = await Promise.all([world.join("Yan"), world.join("Zoe")]);
	await Promise.all([ava.add(yan), ben.add(zoe)]);
	const group = await found(ava, [ben, ...rest]);
	await promoteMember(ava.client, group, ben.id);
	await expectRoster(ben, group, [ava, ben, ...rest], [ava, ben]);

	const outcomes = await Promise.allSettled([
		addMembers(ava.client, group, [yan.id]),
		addMembers(ben.client, group, [zoe.id]),
	]);
	const refusals = outcomes.flatMap((each) => ("reason" in each ? [each.reason.message] : []));
	expect(refusals).toEqual(["A group can have up to 50 members."]);
	expect(groupOf(ava, group).members).toHaveLength(50);

	const texts = ["🦊".repeat(4000), "next"];
	for (const text of texts) await ava.say(group, text);
	const fiftieth = outcomes[0].status === "fulfilled" ? yan : zoe;
	for (const member of [ben, ...rest, fiftieth]) await expectPosts(member, group, texts);
	await expectTicks(ava, group, ["delivered", "delivered"]);
}, 180_000);
