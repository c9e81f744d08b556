import type { SealedMessage } from "@alcove/protocol/messages";
import { headlessPorts } from "@/dev/headless/ports";
import { wordingOf } from "@/src/content/wording";
import type { Sodium } from "@/src/ports/sodium";
import { queue } from "@/src/stores/outbox";
import { eventually } from "@/test/harness/eventually";
import type { setUpWorld } from "@/test/harness/world";
import { found } from "../../groups/support";
import { isStocked } from "./keys";
import { Unlucky } from "./unlucky";

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64");

/** Watches what each message key seals. Bytes that a crash kept from leaving the device don't count. */
class KeyAudit {
	readonly sealedWith = new Map<string, string>();
	reuses = 0;
	private readonly byBoxNonce = new Map<string, { key: string; sealed: string }>();

	watch(sodium: Sodium): Sodium {
		let last: { key: string; sealed: string } | undefined;
		return {
			...sodium,
			crypto_aead_xchacha20poly1305_ietf_encrypt: (plain, label, _, nonce, key) => {
				const sealed = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
					plain,
					label,
					null,
					nonce,
					key,
				);
				if (label.startsWith("alcove/key/")) last = { key: base64(key), sealed: base64(sealed) };
				return sealed;
			},
			crypto_box_easy: (plain, nonce, ...keys) => {
				if (last) this.byBoxNonce.set(base64(nonce), last);
				last = undefined;
				return sodium.crypto_box_easy(plain, nonce, ...keys);
			},
		};
	}

	readonly onWire = ({ envelopes }: SealedMessage) => {
		const uses = envelopes.flatMap(
			({ envelope }) => this.byBoxNonce.get(envelope.slice(0, 32)) ?? [],
		);
		for (const { key, sealed } of uses) {
			if ((this.sealedWith.get(key) ?? sealed) !== sealed) this.reuses++;
			this.sealedWith.set(key, sealed);
		}
	};
}

interface Conversation {
	id: string;
	devices: Unlucky[];
	texts: string[];
}

/** Real clients who all have a chat with each other and share a group, and what each should show. */
export class Model {
	readonly audit = new KeyAudit();
	readonly devices: Unlucky[] = [];
	private readonly conversations: Conversation[] = [];
	private said = 0;

	static async of(world: ReturnType<typeof setUpWorld>, names: string[]) {
		const model = new Model();
		const { audit, devices, conversations } = model;
		const sodium = audit.watch((await headlessPorts("")).sodium);
		for (const name of names) {
			const member = await world.join(name, {
				ports: { sodium },
				timing: { firstRetry: 1, longestRetry: 20 },
			});
			await isStocked(member);
			const device = new Unlucky(member, audit.onWire);
			for (const other of devices) {
				await other.member.add(member);
				conversations.push({
					id: await member.add(other.member),
					devices: [other, device],
					texts: [],
				});
			}
			devices.push(device);
		}
		const [admin, ...others] = devices.map(({ member }) => member);
		if (admin) conversations.push({ id: await found(admin, others), devices, texts: [] });
		return model;
	}

	/** Any number picks one. */
	device(pick: number) {
		return this.devices[pick % this.devices.length] as Unlucky;
	}

	async say(device: Unlucky, pick = 0) {
		const own = this.conversationsOf(device);
		const { id, texts } = own[pick % own.length] as Conversation;
		const text = `message ${++this.said}`;
		const isSaved = await device.member.say(id, text).catch(async () => {
			// A crash came in the very write that saves it, so the device alone knows.
			await device.reviveIfDead();
			return (await device.member.texts(id)).includes(text);
		});
		if (isSaved) texts.push(text);
	}

	/** Waits until every message shows exactly once to everyone it is for, in one order. */
	async settle() {
		await eventually(async () => {
			for (const device of this.devices) {
				await device.recover(this.conversationsOf(device).map(({ id }) => id));
			}
			for (const { member } of this.devices) expect(member.client.store.ids(queue)).toEqual([]);
			for (const { id, devices, texts } of this.conversations) {
				const [first = [], ...others] = await Promise.all(
					devices.map(async ({ member }) =>
						(await member.history(id))
							.filter(({ body }) => body.type !== "notice")
							.map((each) => wordingOf(each, member.client.store)),
					),
				);
				expect([...first].sort()).toEqual([...texts].sort());
				for (const shown of others) expect(shown).toEqual(first);
			}
		});
		expect(this.audit.reuses).toBe(0);
		const envelopes = this.conversations.map(
			({ devices, texts }) => texts.length * (devices.length - 1),
		);
		expect(this.audit.sealedWith.size).toBeGreaterThanOrEqual(envelopes.reduce((a, b) => a + b));
	}

	private conversationsOf(device: Unlucky) {
		return this.conversations.filter(({ devices }) => devices.includes(device));
	}
}
