import { randomBytes } from "node:crypto";
import { createAudioFocus } from "@/src/media/audio-focus";
import type { FileLabel } from "@/src/ports/files";
import type {
	MediaPorts,
	OtherApps,
	PermissionKind,
	Permissions,
	PickedFile,
	PlayerStatus,
} from "@/src/ports/media";
import { type FakePlainFiles, fakePlainFiles } from "./plain-files";

interface HandedOver extends FileLabel {
	content: Uint8Array | undefined;
}

interface FakePlayer {
	content: Uint8Array | undefined;
	isPlaying: boolean;
	positionMs: number;
	rate: number;
	report(status: PlayerStatus): void;
}

export interface FakeMedia extends MediaPorts {
	permissions: Permissions & { denied: Set<PermissionKind> };
	plainFiles: FakePlainFiles;
	otherApps: OtherApps & { received: HandedOver[] };
	/** What either picker gives next. */
	picks: PickedFile[];
	microphone: { isOn: boolean; sound: Uint8Array };
	/** Every player opened so far. */
	players: FakePlayer[];
}

export function fakeMedia(): FakeMedia {
	const denied = new Set<PermissionKind>();
	const plainFiles = fakePlainFiles();
	const received: HandedOver[] = [];
	const picks: PickedFile[] = [];
	const microphone: FakeMedia["microphone"] = { isOn: false, sound: randomBytes(2000) };
	const players: FakePlayer[] = [];

	async function receive(uri: string, { name, mime }: FileLabel): Promise<void> {
		received.push({ name, mime, content: plainFiles.contents.get(uri) });
	}

	return {
		permissions: { denied, request: async (kind) => !denied.has(kind) },
		plainFiles,
		otherApps: { received, share: receive, open: receive, saveToGallery: receive },
		picks,
		microphone,
		players,
		audioFocus: createAudioFocus(),
		pickers: {
			photos: async () => picks.splice(0).map(({ uri }) => uri),
			documents: async () => picks.splice(0),
		},
		shrinkPhoto: async () => ({
			uri: plainFiles.add(randomBytes(3000)),
			mime: "image/jpeg",
			width: 800,
			height: 600,
			thumbnail: randomBytes(300).toString("base64"),
		}),
		async startRecorder() {
			microphone.isOn = true;
			return {
				loudness: () => -20,
				async stop() {
					microphone.isOn = false;
					return { uri: plainFiles.add(microphone.sound), mime: "audio/mp4" };
				},
			};
		},
		async openPlayer(uri, report) {
			const content = plainFiles.contents.get(uri);
			const player = { content, isPlaying: false, positionMs: 0, rate: 1, report };
			const change = (fields: Partial<FakePlayer>): void => void Object.assign(player, fields);
			players.push(player);
			return {
				seek: async (positionMs) => change({ positionMs }),
				setRate: (rate) => change({ rate }),
				play: () => change({ isPlaying: true }),
				close: async () => change({ isPlaying: false }),
			};
		},
	};
}
