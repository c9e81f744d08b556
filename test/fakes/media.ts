import type { FileLabel } from "@/src/ports/files";
import type { MediaPorts, OtherApps, PermissionKind, Permissions } from "@/src/ports/media";
import { type FakePlainFiles, fakePlainFiles } from "./plain-files";

interface HandedOver extends FileLabel {
	content: Uint8Array | undefined;
}

export interface FakeMedia extends MediaPorts {
	permissions: Permissions & { denied: Set<PermissionKind> };
	plainFiles: FakePlainFiles;
	otherApps: OtherApps & { received: HandedOver[] };
}

export function fakeMedia(): FakeMedia {
	const denied = new Set<PermissionKind>();
	const plainFiles = fakePlainFiles();
	const received: HandedOver[] = [];

	async function receive(uri: string, { name, mime }: FileLabel): Promise<void> {
		received.push({ name, mime, content: plainFiles.contents.get(uri) });
	}

	return {
		permissions: { denied, request: async (kind) => !denied.has(kind) },
		plainFiles,
		otherApps: { received, share: receive },
	};
}
