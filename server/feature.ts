import type { IncomingMessage, OutgoingHttpHeaders } from "node:http";
import type { Readable } from "node:stream";
import type {
	ClientEvent,
	Endpoint,
	EndpointRequest,
	EndpointResponse,
} from "@alcove/protocol/contract";
import type { SealedMessage } from "@alcove/protocol/messages";
import type { Logger } from "pino";
import { z } from "zod";
import type { BlobStore } from "./blobs/blob-store";
import type { Database } from "./db/database";
import type { Transaction } from "./db/transaction";
import type { Limits } from "./limits/limits";
import type { RateName } from "./limits/table";
import type { Commit } from "./mailbox/commit";
import type { PostOffice } from "./mailbox/post-office";
import type { Refusal } from "./refusal";
import type { Settings } from "./settings";
import { checked } from "./transport/checks";
import type { Sockets } from "./transport/sockets";

export interface Services {
	database: Database;
	/** An id that changes when the database is restored. */
	generation(): Promise<string>;
	mail: PostOffice;
	blobs: BlobStore;
	sockets: Sockets;
	limits: Limits;
	settings: Settings;
	log: Logger;
	features: readonly Feature[];
}

/** All that a folder adds to the server. `features.ts` lists them. */
export interface Feature {
	routes?: Route[];
	events?: EventRoute[];
	/** Runs for every send, behind its locks. Read with `lookUp`, and a whole commit costs one query. */
	checkSend?(transaction: Transaction, senderId: string, message: SealedMessage): Promise<Verdict>;
	/**
	 * Runs in the commit in which someone leaves a group or is removed from it, also by deleting
	 * their account. Their mailbox and every other member's is locked.
	 */
	leaveGroup?(services: Services, commit: Commit, groupId: string, userId: string): Promise<void>;
	/** Runs in the commit in which a group's last member leaves. */
	eraseGroup?(services: Services, commit: Commit, groupId: string): Promise<void>;
	/** Runs in the commit that deletes an account, while the account's rows are still there. */
	eraseAccount?(services: Services, commit: Commit, userId: string): Promise<void>;
	/** Runs about once a minute, on one node at a time. Do a bounded amount, found by an index. */
	sweep?(services: Services, stopping: AbortSignal): Promise<void>;
	/** Starts something that runs on every node for as long as it is up, and returns its stop. */
	start?(services: Services): () => Promise<void> | void;
}

export interface Verdict {
	refusal?: Refusal;
	/** What to store with the message, if no feature refuses it. */
	onAccept?(commit: Commit, services: Services): void;
}

interface UncheckedRequest {
	userId: string | undefined;
	params: unknown;
	query: unknown;
	body: unknown;
	raw: IncomingMessage;
}

export interface Route {
	endpoint: Endpoint;
	rate: RateName;
	answer(services: Services, request: UncheckedRequest): Promise<unknown>;
}

type CheckedRequest<E extends Endpoint> = EndpointRequest<E> & {
	userId: E extends { anonymous: true } ? undefined : string;
	/** Has the headers. With `bytes: "request"` it is also the body, unread and of any length. */
	raw: IncomingMessage;
};

/** What a route with `bytes: "response"` returns. */
export interface ByteReply {
	status: number;
	headers: OutgoingHttpHeaders;
	content: Readable;
}

/** A reply that its route has already written out. */
export type JsonBytes = Buffer;

type Reply<E extends Endpoint> = E extends { bytes: "response" }
	? ByteReply
	: EndpointResponse<E> | JsonBytes;

export function route<E extends Endpoint>(
	endpoint: E,
	handle: (services: Services, request: CheckedRequest<E>) => Promise<Reply<E>>,
): Route {
	return {
		endpoint,
		rate: "requests",
		answer(services, { userId, params, query, body, raw }) {
			const request: unknown = {
				userId,
				raw,
				params: endpoint.params && checked(endpoint.params, params),
				query: endpoint.query && checked(endpoint.query, query),
				body: endpoint.body && checked(endpoint.body, body),
			};
			return handle(services, request as CheckedRequest<E>);
		},
	};
}

export interface EventRoute {
	event: ClientEvent;
	rate: RateName;
	answer(services: Services, userId: string, payload: unknown): Promise<unknown>;
}

export function onEvent<E extends ClientEvent>(
	event: E,
	handle: (
		services: Services,
		userId: string,
		payload: z.output<E["payload"]>,
	) => Promise<z.output<E["reply"]>>,
): EventRoute {
	const schema = z.compile<E["payload"]>(event.payload);
	return {
		event,
		rate: "requests",
		answer: (services, userId, payload) => handle(services, userId, checked(schema, payload)),
	};
}

/** Counts each use of a route or an event against a rate of its own, in place of `requests`. */
export function limited<R extends Route | EventRoute>(rate: RateName, unlimited: R): R {
	return { ...unlimited, rate };
}
