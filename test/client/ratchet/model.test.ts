import { setImmediate as nextTurn } from "node:timers/promises";
import { heartbeat } from "@alcove/protocol/mailbox";
import fc from "fast-check";
import { inChunks } from "@/src/support/lists";
import { receiveMessage } from "@/src/sync/inbox/receive-message";
import { setUpWorld } from "@/test/harness/world";
import { loseSessions } from "./support/keys";
import { Model } from "./support/model";
import { MISHAPS, type Unlucky } from "./support/unlucky";

// For a long run: MODEL_STEPS=100000 npx jest test/client/ratchet/model
const STEPS = Number(process.env.MODEL_STEPS ?? 200);
const STEPS_PER_SEED = Math.min(STEPS, 1000);
const STEPS_PER_ROUND = 100;

const world = setUpWorld();

// A step's own work can be what crashes.
const ignore = () => undefined;

const ACTIONS = {
	say: (model, device, pick) => model.say(device, pick),
	mishap: (_, device, pick) => device.mishaps.push(MISHAPS[pick % MISHAPS.length] ?? "lost"),
	release: (_, device) => device.release(),
	crash(_, device, pick) {
		device.crash = { afterWrites: (pick >> 1) % 8, isWritten: pick % 2 === 0 };
	},
	dropLink(_, { member }) {
		member.phone.cable.cut();
		member.phone.cable.mend();
	},
	async replay(_, { mail, member: { client } }, pick) {
		const message = mail[pick % mail.length];
		if (message)
			await client.store.transact((tx) => receiveMessage(client, tx, message)).catch(ignore);
	},
	roundTrip: (_, { member }) => member.client.link.request(heartbeat, {}).catch(ignore),
} satisfies Record<string, (model: Model, device: Unlucky, pick: number) => unknown>;

const WEIGHTS = { say: 16, roundTrip: 12, mishap: 6, replay: 2, release: 1, crash: 2, dropLink: 1 };

const step = fc.record({
	action: fc.oneof(
		...Object.entries(WEIGHTS).map(([name, weight]) => ({
			arbitrary: fc.constant(name as keyof typeof ACTIONS),
			weight,
		})),
	),
	who: fc.nat(),
	pick: fc.nat(),
});

const seeds = Array.from({ length: Math.ceil(STEPS / STEPS_PER_SEED) }, (_, index) => index + 1);

test.each(seeds)(
	"through drops, duplicates, reordering, crashes and lost sessions, all shows once (seed %i)",
	async (seed) => {
		const model = await Model.of(world, ["Ava", "Ben", "Cy"]);
		const steps = fc.sample(fc.noBias(step), { seed, numRuns: STEPS_PER_SEED });
		for (const round of inChunks(steps, STEPS_PER_ROUND)) {
			for (const [index, { action, who, pick }] of round.entries()) {
				const device = model.device(who);
				await device.reviveIfDead();
				// Twice a round, which three resends are always enough for.
				if (index % (STEPS_PER_ROUND / 2) === 20) {
					await loseSessions(device.member, model.device(who + 1 + (pick % 2)).member).catch(
						ignore,
					);
				} else await ACTIONS[action](model, device, pick);
				await nextTurn();
			}
			await model.settle();
		}
		expect(Math.min(...model.devices.map(({ crashes }) => crashes))).toBeGreaterThan(0);
	},
	600_000,
);

test.each([
	["before", false],
	["after", true],
])(
	"a crash just %s any write of a send, a handshake or a resend loses nothing",
	async (_, isWritten) => {
		const model = await Model.of(world, ["Ava", "Ben"]);
		const [ava, ben] = [model.device(0), model.device(1)];
		await model.say(ben);
		await model.settle();
		for (const victim of [ava, ben]) {
			// The same story, crashing one write later each time, until it has no more writes.
			for (let afterWrites = 0; !victim.crash; afterWrites++) {
				await loseSessions(ben.member, ava.member);
				victim.crash = { afterWrites, isWritten };
				for (const device of [ava, ben]) {
					await model.say(device);
					await model.settle();
				}
				await victim.reviveIfDead();
			}
			victim.crash = undefined;
			expect(victim.crashes).toBeGreaterThan(4);
		}
	},
);
