import { type IncomingMessage, messageSend, type SealedMessage } from "@alcove/protocol/messages";
import { retrySending } from "@/src/actions/messages";
import type { Link } from "@/src/api/link";
import { AppError } from "@/src/errors";
import type { Member } from "@/test/harness/member";
import { recordMail } from "./keys";

/** What becomes of a request. A delayed message fails until `release`, so later ones overtake it. */
export const MISHAPS = ["lost", "answer lost", "doubled", "delayed"] as const;

interface Crash {
	/** How many writes succeed first. */
	afterWrites: number;
	isWritten: boolean;
}

/** A real client whose link and disk fail when they are told to. */
export class Unlucky {
	readonly mishaps: (typeof MISHAPS)[number][] = [];
	crash: Crash | undefined;
	crashes = 0;
	/** The messages that have come live since the last start. */
	mail: IncomingMessage[] = [];
	private readonly delayed = new Map<string, SealedMessage>();
	private isDead = false;

	constructor(
		readonly member: Member,
		private readonly onWire: (message: SealedMessage) => void,
	) {
		const { disk } = member.phone;
		const { setMany } = disk;
		disk.setMany = async (changes) => {
			const { crash } = this;
			if (crash && !this.isDead && crash.afterWrites-- === 0) {
				if (crash.isWritten) await setMany(changes);
				this.die();
			}
			if (this.isDead) throw new Error("The app has crashed");
			await setMany(changes);
		};
		this.tapLink();
	}

	async reviveIfDead() {
		if (!this.isDead) return;
		await this.member.client.close();
		this.isDead = false;
		await this.member.restart();
		this.tapLink();
	}

	/** Lets the delayed messages reach the server, newest first, without their sender hearing. */
	async release() {
		const messages = [...this.delayed.values()].reverse();
		this.delayed.clear();
		for (const message of messages) {
			await this.member.client.link.request(messageSend, message).catch(() => undefined);
		}
	}

	/** Ends the link's bad luck, and taps retry as a user would. */
	async recover(conversationIds: string[]) {
		this.mishaps.length = 0;
		await this.reviveIfDead();
		await this.release();
		for (const id of conversationIds) {
			for (const message of await this.member.history(id)) {
				if (message.unsent?.state === "failed") await retrySending(this.member.client, message);
			}
		}
	}

	private die() {
		this.isDead = true;
		this.crash = undefined;
		this.crashes++;
		void this.member.client.close();
	}

	private tapLink() {
		const { link } = this.member.client;
		link.request = this.withMishaps(link.request);
		link.requestPatiently = this.withMishaps(link.requestPatiently);
		this.mail = recordMail(this.member);
	}

	private withMishaps(request: Link["request"]): Link["request"] {
		return async (event, payload) => {
			const mishap = this.mishaps.shift();
			const message = event.name === messageSend.name ? (payload as SealedMessage) : undefined;
			if (message) this.onWire(message);
			if (message && mishap === "delayed") this.delayed.set(message.id, message);
			if (mishap === "lost" || this.delayed.has(message?.id ?? "")) throw new AppError("timeout");
			if (mishap === "doubled") await request(event, payload);
			const reply = await request(event, payload);
			if (mishap === "answer lost") throw new AppError("timeout");
			return reply;
		};
	}
}
