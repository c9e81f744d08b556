import type { DeliveryStatus } from "@/src/stores/chats";
import { eventually } from "./eventually";
import { Member, type MemberOptions } from "./member";
import { startTestServer, type TestServer } from "./server";

interface World {
	readonly server: TestServer;
	join(name: string, options?: MemberOptions): Promise<Member>;
	/** Signs up once, and is online for each test in the file. For tests that leave no mark on them. */
	regular(name: string): Promise<Member>;
	/** Ava, who has added Ben, and their chat. */
	pair(options?: {
		ava?: MemberOptions;
		ben?: MemberOptions;
	}): Promise<{ ava: Member; ben: Member; chat: string }>;
}

/** One real server for a Jest file. Members leave after each test, which fails if one logged an error. */
export function setUpWorld(...serverOptions: Parameters<typeof startTestServer>): World {
	let server: TestServer;
	const members: Member[] = [];
	const regulars = new Map<string, Member>();

	beforeAll(async () => {
		server = await startTestServer(...serverOptions);
	});
	afterEach(async () => {
		const leaving = members.splice(0);
		await Promise.all(leaving.map((member) => member.leave()));
		const logged = [...leaving, ...regulars.values()].flatMap(({ phone }) =>
			phone.logged.splice(0),
		);
		expect(logged.filter((line) => line.startsWith("error"))).toEqual([]);
	});
	afterAll(async () => {
		await Promise.all([...regulars.values()].map((member) => member.leave()));
		await server?.stop();
	});

	async function join(name: string, options?: MemberOptions): Promise<Member> {
		const member = await Member.join(server.url, name, options);
		members.push(member);
		return member;
	}

	return {
		get server() {
			return server;
		},
		join,
		async regular(name) {
			const member = regulars.get(name) ?? (await Member.join(server.url, name));
			regulars.set(name, member);
			await member.goOnline();
			return member;
		},
		async pair(options = {}) {
			const [ava, ben] = await Promise.all([join("Ava", options.ava), join("Ben", options.ben)]);
			return { ava, ben, chat: await ava.add(ben) };
		},
	};
}

export function expectTexts(member: Member, chat: string, texts: string[]): Promise<void> {
	return eventually(async () => expect(await member.texts(chat)).toEqual(texts));
}

export function expectTicks(member: Member, chat: string, ticks: DeliveryStatus[]): Promise<void> {
	return eventually(async () => expect(await member.ticks(chat)).toEqual(ticks));
}
