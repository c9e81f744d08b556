import type {
	ClientEvent,
	Endpoint,
	EndpointRequest,
	EndpointResponse,
} from "@alcove/protocol/contract";
import type { SealedMessage } from "@alcove/protocol/messages";
import type { Logger } from "pino";
import type { z } from "zod";
import type { BlobStore } from "./blobs/blob-store";
import type { Database } from "./db/database";
import type { Transaction } from "./db/transaction";
import type { Commit } from "./mailbox/commit";
import type { PostOffice } from "./mailbox/post-office";
import type { Refusal } from "./refusal";
import { checked } from "./transport/checks";
import type { Sockets } from "./transport/sockets";

export interface Services {
	database: Database;
	mail: PostOffice;
	blobs: BlobStore;
	sockets: Sockets;
	log: Logger;
	features: readonly Feature[];
}

/** All that a folder adds to the server. `features.ts` lists them. */
export interface Feature {
	routes?: Route[];
	events?: EventRoute[];
	/** Runs for every send, behind its locks. Read with `lookUp`, and a whole commit costs one query. */
	checkSend?(transaction: Transaction, senderId: string, message: SealedMessage): Promise<Verdict>;
	/** Runs in the commit that deletes an account, while the account's rows are still there. */
	eraseAccount?(services: Services, commit: Commit, userId: string): Promise<void>;
}

export interface Verdict {
	refusal?: Refusal;
	/** What to store with the message, if no feature refuses it. */
	onAccept?(commit: Commit): void;
}

interface UncheckedRequest {
	userId: string | undefined;
	params: unknown;
	query: unknown;
	body: unknown;
}

export interface Route {
	endpoint: Endpoint;
	answer(services: Services, request: UncheckedRequest): Promise<unknown>;
}

type CheckedRequest<E extends Endpoint> = EndpointRequest<E> & {
	userId: E extends { anonymous: true } ? undefined : string;
};

export function route<E extends Endpoint>(
	endpoint: E,
	handle: (services: Services, request: CheckedRequest<E>) => Promise<EndpointResponse<E>>,
): Route {
	return {
		endpoint,
		answer(services, { userId, params, query, body }) {
			const request: unknown = {
				userId,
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
	return {
		event,
		answer: (services, userId, payload) =>
			handle(services, userId, checked<E["payload"]>(event.payload, payload)),
	};
}
