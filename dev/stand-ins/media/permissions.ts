import type { Launcher } from "@/src/ports/interaction";
import type { PermissionKind, Permissions } from "@/src/ports/media";
import { tabSetting } from "../../tab-setting";
import { systemPrompt } from "../system-prompt";

const KINDS: PermissionKind[] = ["microphone", "camera", "gallery"];
const ALLOW = "Allow";

/**
 * Granted unless the address says otherwise, as in `?microphone=denied`. After a refusal, the
 * stand-in for the phone's settings asks about that permission.
 */
export function createPermissions(launcher: Launcher): {
	permissions: Permissions;
	launcher: Launcher;
} {
	const denied = new Set(KINDS.filter((kind) => tabSetting(kind) === "denied"));
	let lastRefused: PermissionKind | undefined;

	async function request(kind: PermissionKind): Promise<boolean> {
		if (denied.has(kind)) lastRefused = kind;
		return !denied.has(kind);
	}

	async function openSettings(): Promise<void> {
		const kind = lastRefused;
		if (!kind) return launcher.openSettings();
		lastRefused = undefined;
		const question = `Allow Alcove to use the ${kind}?`;
		const choice = await systemPrompt("Phone settings", question, ["Don't allow", ALLOW]);
		if (choice === ALLOW) denied.delete(kind);
	}

	return { permissions: { request }, launcher: { ...launcher, openSettings } };
}
