import type { EndpointResponse } from "@alcove/protocol/contract";
import { type Cursor, formatCursor, mailSince } from "@alcove/protocol/mailbox";
import type { Rest } from "../../api/rest";
import { AppError } from "../../errors";

type Page = EndpointResponse<typeof mailSince>;

/** The mailbox from a cursor to its end. Each page downloads while the one before it is stored. */
export async function* pagesAfter(rest: Rest, start: Cursor): AsyncGenerator<Page> {
	const fetchAfter = (cursor: Cursor): Promise<Page> =>
		rest(mailSince, { query: { since: formatCursor(cursor) } });

	let page = await fetchAfter(start);
	while (page.hasMore) {
		const last = page.entries.at(-1);
		if (!last) throw new AppError("bad_response");
		const next = fetchAfter(last);
		// It may fail before it is awaited, or after the reader has stopped.
		next.catch(() => undefined);
		yield page;
		page = await next;
	}
	yield page;
}
