import { createContext, use } from "react";
import type { Client } from "@/src/client";

export const ClientContext = createContext<Client | null>(null);

/** The open profile's messenger, to hand to actions. */
export function useClient(): Client {
	const client = use(ClientContext);
	if (!client) throw new Error("useClient needs a ClientContext above it");
	return client;
}
