import { nameUpTo } from "@alcove/protocol/text";
import { z } from "zod";
import { inspectProfile } from "../actions/enrolment";
import { type Client, createClient } from "../client";
import { hasCode } from "../errors";
import { account } from "../stores/account";
import type { ProfilePorts } from "../stores/profile-data";
import type { Timing } from "../support/timing";
import { PROFILE_COLORS, type ProfileSettings } from "./records";

const STORE_TROUBLES = [
	"storage_failed",
	"store_damaged",
	"store_too_new",
	"migration_failed",
] as const;

/** Why a profile that is on this phone can't be opened. */
export type Trouble = "data_lost" | "keys_lost" | (typeof STORE_TROUBLES)[number];

export type Opening = { client: Client; trouble?: never } | { client?: never; trouble: Trouble };

export type LocalProfile = Opening & { id: string; settings: ProfileSettings };

/** Null if the phone holds nothing of it. Rejects if it can't even tell whether there is one. */
export async function openProfile(ports: ProfilePorts, timing: Timing): Promise<Opening | null> {
	try {
		const condition = await inspectProfile(ports);
		if (condition === "absent") return null;
		if (condition !== "whole") return { trouble: condition };
		return { client: await createClient(ports, timing) };
	} catch (error) {
		const trouble = STORE_TROUBLES.find((code) => hasCode(error, code));
		const isOnRecord = ports.serverUrl !== "";
		if (!trouble || (trouble === "storage_failed" && !isOnRecord)) throw error;
		return { trouble };
	}
}

/** What the user calls it. */
export function labelOf({ id, settings, client }: LocalProfile): string {
	return settings.label ?? client?.store.value(account).displayName ?? `Profile ${id}`;
}

/** A label as it is typed. Blank means none. */
export const profileLabel = z
	.string()
	.transform((typed) => typed.trim() || null)
	.pipe(nameUpTo(20).nullable());

export function spareColor(profiles: LocalProfile[]): ProfileSettings["color"] {
	const taken = profiles.map(({ settings }) => settings.color);
	return PROFILE_COLORS.find((color) => !taken.includes(color)) ?? PROFILE_COLORS[0];
}
