import type { Launcher } from "@/src/ports/interaction";
import type { PermissionKind, Permissions } from "@/src/ports/media";
import { tabSetting } from "../../tab-setting";
import { systemPrompt } from "../system-prompt";

const ALLOW = "Allow";

/**
 * Granted unless the address says otherwise, as in `?microphone=denied`. After a refusal, the
 * stand-in for the phone's settings asks about that permission.
 */
export function createPermissions(launcher: Launcher): {
	permissions: Permissions;
	launcher: Launcher;
} {
	const allowedSince = new Set<PermissionKind>();
	let lastRefused: PermissionKind | undefined;

	async function request(kind: PermissionKind): Promise<boolean> {
		const isGranted = allowedSince.has(kind) || tabSetting(kind) !== "denied";
		if (!isGranted) lastRefused = kind;
		return isGranted;
	}

	async function openSettings(): Promise<void> {
		const kind = lastRefused;
		if (!kind) return launcher.openSettings();
		lastRefused = undefined;
		const question = `Allow Alcove to use the ${kind}?`;
		const choice = await systemPrompt("Phone settings", question, ["Don't allow", ALLOW]);
		if (choice === ALLOW) allowedSince.add(kind);
	}

	return { permissions: { request }, launcher: { ...launcher, openSettings } };
}
