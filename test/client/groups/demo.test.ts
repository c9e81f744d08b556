import { answerGroups } from "@/dev/demo/answer-groups";
import { expectTicks, setUpWorld } from "@/test/harness/world";
import { crew, expectPosts } from "./support";

const world = setUpWorld();

test("the demo contacts all read a group, and take turns to answer", async () => {
	const { ava, ben, cy, group } = await crew(world);
	answerGroups([ben.client, cy.client]);
	const answer = expect.any(String);
	await ava.say(group, "1");
	await expectPosts(ava, group, ["1", answer]);
	await ava.say(group, "2");
	await expectPosts(ava, group, ["1", answer, "2", answer]);
	await expectTicks(ava, group, ["read", "read"]);
	const authorIds = (await ava.history(group)).slice(1).map(({ authorId }) => authorId);
	expect(authorIds).toEqual([ava.id, ben.id, ava.id, cy.id]);
});
