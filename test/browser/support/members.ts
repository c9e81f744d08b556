import { Member } from "@/test/harness/member";
import { test as base } from "./fixtures";

interface Fixtures {
	/** Someone with a real client but no screen, who is far quicker to set up than a `newPerson`. */
	newMember(name: string): Promise<Member>;
}

export const test = base.extend<Fixtures>({
	async newMember({ server }, use) {
		const members: Member[] = [];
		await use(async (name) => {
			const member = await Member.join(server.url, name);
			members.push(member);
			return member;
		});
		await Promise.all(members.map((member) => member.leave()));
	},
});
