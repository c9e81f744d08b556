import type { Client } from "../../client";

/** A profile that can make and take calls. */
export interface Line {
	id: string;
	client: Client;
}
