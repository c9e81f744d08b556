import { randomUUID } from "node:crypto";
import type { Endpoint } from "@alcove/protocol/contract";
import type { RefusalCode } from "@alcove/protocol/errors";
import { FEATURES } from "@alcove/server/features";
import { noise, type Person } from "./people";
import { FILE, rosterOf, type Scene, toGroup } from "./scene";
import { callRaw } from "./wire";

type Outcome = "ok" | RefusalCode;

/** Well-formed input aimed at the scene, and what its three outsiders and its plain member get for it. */
type Row = [input: object, outsiders: Outcome, nonAdmin: Outcome];

export const ENDPOINTS = FEATURES.flatMap(({ routes = [] }) =>
	routes.map(({ endpoint }) => ({ name: `${endpoint.method} ${endpoint.path}`, endpoint })),
);
export const EVENTS = FEATURES.flatMap(({ events = [] }) => events.map(({ event }) => event));

/** The fields go wherever the endpoint takes any. */
export function callWith(
	url: string,
	token: string | undefined,
	endpoint: Endpoint,
	fields: object,
) {
	const body = endpoint.bytes === "request" ? FILE : endpoint.body && fields;
	return callRaw(url, token, endpoint, { params: fields, query: endpoint.query && fields, body });
}

function table(
	{ admin, groupId, fileId, callId, messageId }: Scene,
	actor: Person,
): Record<string, Row> {
	const userId = admin.id;
	const conversationId = groupId;
	const prekey = { publicKey: noise(1216), signature: noise(64) };
	const deletion = { ...toGroup(actor, [admin], groupId, 2), retracts: messageId };
	const proof = { userId, challenge: "challenge", signature: noise(64) };
	const invitation = { callId: randomUUID(), conversationId, kind: "voice", wantsCamera: false };
	return {
		"GET /about": [{}, "ok", "ok"],
		"GET /health": [{}, "ok", "ok"],
		"GET /ready": [{}, "ok", "ok"],
		"GET /openapi.json": [{}, "ok", "ok"],
		"POST /auth/anonymous": [{ publicKey: admin.publicKey, joinCode: "code" }, "ok", "ok"],
		"POST /auth/challenge": [{ userId }, "ok", "ok"],
		"POST /auth/token": [proof, "unauthorized", "unauthorized"],
		"PATCH /me": [{ displayName: "Ava", avatar: noise(30) }, "ok", "ok"],
		"DELETE /me": [{}, "ok", "ok"],
		"PUT /me/push-token": [{ token: "token", platform: "ios" }, "ok", "ok"],
		"DELETE /me/push-token": [{}, "ok", "ok"],
		"PUT /me/reach": [{ contactsOnly: true }, "ok", "ok"],
		"GET /me/prekeys": [{}, "ok", "ok"],
		"PATCH /me/prekeys": [
			{ signed: prekey, addOneTime: [prekey], dropOneTime: [noise(9)] },
			"ok",
			"ok",
		],
		"POST /prekeys/claim": [{ userIds: [userId] }, "ok", "ok"],
		"GET /users/by-secure-id/:id": [{ id: admin.secureId }, "ok", "ok"],
		"POST /users/by-ids": [{ ids: [userId] }, "ok", "ok"],
		"GET /avatars/:key": [{ key: fileId }, "not_found", "not_found"],
		"GET /contacts": [{}, "ok", "ok"],
		"PUT /contacts/:userId": [{ userId }, "ok", "ok"],
		"DELETE /contacts/:userId": [{ userId }, "ok", "ok"],
		"PUT /blocks/:userId": [{ userId }, "ok", "ok"],
		"DELETE /blocks/:userId": [{ userId }, "ok", "ok"],
		"POST /conversations/direct": [{ userId }, "ok", "ok"],
		"GET /messages": [{ since: "999999999999999.999999999999999" }, "ok", "ok"],
		"GET /groups": [{}, "ok", "ok"],
		"POST /groups/rosters": [rosterOf(actor, [admin], groupId, 2), "not_a_member", "not_an_admin"],
		"DELETE /groups/:groupId/me": [{ groupId }, "ok", "ok"],
		"POST /groups/:groupId/roster-requests": [{ groupId }, "ok", "ok"],
		"GET /groups/:groupId/avatar": [{ groupId }, "not_a_member", "ok"],
		"POST /attachments": [{ id: fileId, sizeBytes: FILE.length }, "conflict", "conflict"],
		"PUT /attachments/:id/chunks/:index": [{ id: fileId, index: "0" }, "not_found", "not_found"],
		"GET /attachments/:id": [{ id: fileId }, "not_found", "ok"],
		"DELETE /attachments/:id": [{ id: fileId }, "ok", "ok"],
		heartbeat: [{}, "ok", "ok"],
		"message:send": [deletion, "not_a_member", "invalid_request"],
		"message:resend": [{ conversationId, authorId: userId, box: noise(90) }, "ok", "ok"],
		"receipt:delivered": [{ position: 1, tag: 1 }, "ok", "ok"],
		"receipt:read": [{ conversationId, upTo: 1, authorIds: [userId] }, "not_a_member", "ok"],
		typing: [{ conversationId, isTyping: true }, "not_a_member", "ok"],
		"call:invite": [invitation, "not_a_member", "ok"],
		"call:accept": [{ callId, wantsCamera: true }, "not_a_member", "ok"],
		"call:decline": [{ callId }, "ok", "ok"],
		"call:end": [{ callId, hasFailed: true }, "ok", "ok"],
		"call:camera": [{ callId, isOn: true }, "call_over", "ok"],
		"call:sync": [{ callId }, "ok", "ok"],
		"call:signal": [{ callId, recipientId: userId, box: noise(90) }, "call_over", "ok"],
	};
}

export function rowFor(name: string, scene: Scene, actor: Person): Row {
	const row = table(scene, actor)[name];
	if (!row) throw new Error(`${name} needs a row in the access table`);
	return row;
}
