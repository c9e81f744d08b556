import { headlessPorts } from "@/dev/headless/ports";
import { saveProfile } from "@/src/actions/account";
import { addAndMessage, lookUp } from "@/src/actions/contacts";
import { createAccount } from "@/src/actions/enrolment";
import { sendText } from "@/src/actions/messages";
import { type Client, createClient } from "@/src/client";
import { wordingOf } from "@/src/content/wording";
import { account } from "@/src/stores/account";
import { type Chat, chats, type DeliveryStatus, deliveryStatus } from "@/src/stores/chats";
import { type ConnectionStatus, connectionStatus } from "@/src/stores/connection";
import type { Message, MessageRef } from "@/src/stores/messages";
import { walkBack } from "@/src/stores/pages";
import type { ProfilePorts } from "@/src/stores/profile-data";
import { DEFAULT_TIMING, type Timing } from "@/src/support/timing";
import { type Cable, layCable } from "./cable";
import { createDisk, type Disk } from "./disk";
import { eventually } from "./eventually";

// A full stock of one-time prekeys would be most of what a sign-up costs.
const TEST_TIMING = { ...DEFAULT_TIMING, firstRetry: 10, longestRetry: 100, oneTimePrekeys: 6 };

export interface MemberOptions {
	/** How far ahead this device's clock is, in milliseconds. */
	clockError?: number;
	timing?: Partial<Timing>;
	ports?: Partial<ProfilePorts>;
}

interface Phone {
	ports: ProfilePorts;
	timing: Timing;
	cable: Cable;
	disk: Disk;
	logged: string[];
}

/** Someone with a real client on a device that a test can break. */
export class Member {
	private constructor(
		readonly phone: Phone,
		public client: Client,
	) {}

	static async join(
		serverUrl: string,
		displayName: string,
		options: MemberOptions = {},
	): Promise<Member> {
		const cable = await layCable(serverUrl);
		const disk = createDisk();
		const logged: string[] = [];
		const headless = await headlessPorts(cable.url);
		const ports: ProfilePorts = {
			...headless,
			sodium: disk.observe(headless.sodium),
			profileId: "test",
			openStorage: () => disk,
			clock: { ...headless.clock, now: () => Date.now() + (options.clockError ?? 0) },
			log: (level, line) => logged.push(`${level} ${line}`),
			...options.ports,
		};
		const timing = { ...TEST_TIMING, ...options.timing };
		await createAccount(ports);
		const member = new Member(
			{ ports, timing, cable, disk, logged },
			await createClient(ports, timing),
		);
		await eventually(() => saveProfile(member.client, { displayName }));
		await member.is("online");
		return member;
	}

	get id(): string {
		return this.client.identity.id;
	}

	get secureId(): string {
		return this.client.store.value(account).secureId;
	}

	/** Finds someone by Secure ID, adds them and returns their chat's id. */
	async add(other: { secureId: string }): Promise<string> {
		return addAndMessage(this.client, await lookUp(this.client, other.secureId));
	}

	say(conversationId: string, text: string): Promise<MessageRef> {
		return sendText(this.client, conversationId, text);
	}

	chat(conversationId: string): Chat {
		const chat = this.client.store.get(chats, conversationId);
		if (!chat) throw new Error("This device has no such chat");
		return chat;
	}

	/** Everything stored in a chat, oldest first. */
	history(conversationId: string): Promise<Message[]> {
		return this.client.store.transact(async (tx) => {
			const messages: Message[] = [];
			await walkBack(tx, conversationId, (message) => messages.push(message) > 0);
			return messages.reverse();
		});
	}

	async message({ conversationId, id }: MessageRef): Promise<Message> {
		const found = (await this.history(conversationId)).find((message) => message.id === id);
		if (!found) throw new Error("This device has no such message");
		return found;
	}

	async texts(conversationId: string): Promise<string[]> {
		return (await this.history(conversationId)).map((message) =>
			wordingOf(message, this.client.store),
		);
	}

	/** The ticks of this member's own messages. */
	async ticks(conversationId: string): Promise<DeliveryStatus[]> {
		return (await this.history(conversationId))
			.filter(({ authorId, body }) => authorId === this.id && body.type !== "notice")
			.map((message) => deliveryStatus(message, this.chat(conversationId).ticks));
	}

	is(status: ConnectionStatus): Promise<void> {
		return eventually(() => {
			if (this.client.store.value(connectionStatus) !== status) throw new Error(`Not ${status}`);
		});
	}

	goOffline(): Promise<void> {
		this.phone.cable.cut();
		return this.is("offline");
	}

	goOnline(): Promise<void> {
		this.phone.cable.mend();
		return this.is("online");
	}

	async restart(): Promise<void> {
		await this.client.close();
		this.client = await createClient(this.phone.ports, this.phone.timing);
	}

	async leave(): Promise<void> {
		await this.client.close();
		await this.phone.cable.close();
	}
}
