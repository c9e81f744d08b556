import { getAttachment } from "@alcove/protocol/attachments";
import { callSync } from "@alcove/protocol/calls";
import { listContacts } from "@alcove/protocol/contacts";
import { groupAvatar } from "@alcove/protocol/groups";
import { callWith, ENDPOINTS, EVENTS, rowFor } from "./support/access-table";
import { type Person, serverForThisFile } from "./support/people";
import { FILE, type Scene, setScene } from "./support/scene";
import { emitRaw, openSocket } from "./support/wire";

const world = serverForThisFile();

type Attempt = (actor: Person, input: object) => Promise<unknown>;

const ATTEMPTS: [string, Attempt][] = [
	...ENDPOINTS.map(({ name, endpoint }): [string, Attempt] => [
		name,
		(actor, input) => callWith(world.server.url, actor.token, endpoint, input),
	]),
	...EVENTS.map(({ name }): [string, Attempt] => [
		name,
		(actor, input) => emitRaw(actor.socket, name, input),
	]),
];

function adminsView({ admin, groupId, fileId }: Scene) {
	return Promise.all([
		admin.mailbox(),
		admin.call(listContacts, {}),
		admin.call(groupAvatar, { params: { groupId } }),
		admin.call(getAttachment, { params: { id: fileId } }),
		admin.emit(callSync, { callId: null }),
		...["typing", "call:signal", "call:state"].map((name) => admin.heard(name)),
	]);
}

function outcomeOf(attempt: Promise<unknown>): Promise<{ outcome: string; text: string }> {
	return attempt.then(
		(reply) => ({ outcome: "ok", text: JSON.stringify(reply) }),
		(error) => ({ outcome: error.code ?? error, text: error.text }),
	);
}

test.each(ATTEMPTS)(
	"%s gives outsiders nothing of a group, and a member only their due",
	async (name, attempt) => {
		const scene = await setScene(world.server.url);
		const before = await adminsView(scene);
		const secrets = [scene.fileId, scene.callId, scene.messageId, before[2].sealed, `${FILE}`];

		for (const role of ["stranger", "nonMember", "removed"] as const) {
			const [input, expected] = rowFor(name, scene, scene[role]);
			const { outcome, text } = await outcomeOf(attempt(scene[role], input));
			expect({ role, outcome }).toEqual({ role, outcome: expected });
			for (const secret of secrets) expect(text).not.toContain(secret);
		}
		expect(await adminsView(scene)).toEqual(before);

		const [input, , outcome] = rowFor(name, scene, scene.nonAdmin);
		expect(await outcomeOf(attempt(scene.nonAdmin, input))).toMatchObject({ outcome });
	},
);

test("only these calls are answered without a token, and no socket opens", async () => {
	for (const token of [undefined, "wrong"]) {
		const answered: string[] = [];
		for (const { endpoint } of ENDPOINTS) {
			const { outcome } = await outcomeOf(callWith(world.server.url, token, endpoint, {}));
			if (outcome !== "unauthorized") answered.push(endpoint.path);
		}
		expect(answered.sort().join(" ")).toBe(
			"/about /auth/anonymous /auth/challenge /auth/token /health /openapi.json /ready",
		);
		await expect(openSocket(world.server.url, { token })).rejects.toMatchObject({
			code: "unauthorized",
		});
	}
});
