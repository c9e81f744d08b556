import { nothing } from "@alcove/protocol/fields";
import { sql } from "kysely";
import { type Feature, route } from "../feature";
import { Refusal } from "../refusal";
import { openApiDocument } from "./openapi";

const forOperators = { method: "GET", anonymous: true, response: nothing.loose() } as const;

let document: Record<string, unknown> | undefined;

export const operations: Feature = {
	routes: [
		route({ ...forOperators, path: "/health" }, async () => ({})),

		// Redis isn't asked: without it a node still works, and all would turn unready together.
		route({ ...forOperators, path: "/ready" }, async ({ database }) => {
			await sql`select`.execute(database.db).catch(() => {
				throw new Refusal("unavailable");
			});
			return {};
		}),

		route({ ...forOperators, path: "/openapi.json" }, async ({ features }) => {
			document ??= openApiDocument(features);
			return document;
		}),
	],
};
