import { callCamera } from "@alcove/protocol/calls";
import { hasCode } from "../errors";
import type { Capture, Facing } from "../ports/webrtc";
import { type CameraTrouble, currentCall } from "../stores/calls";
import type { Tasks } from "../support/tasks";
import { type CallContext, updateCall } from "./context";
import type { Mesh } from "./mesh";

const PICTURE = { width: 1280, height: 720, frameRate: 30 };

interface CameraOptions {
	callId: string;
	mesh: Mesh;
	/** Whether the server counts the user among the call's cameras. */
	isGranted(): boolean;
}

/**
 * Keeps the camera, and the server's count of cameras, in line with the user's choice. Returns the
 * function to call when either may have changed.
 */
export function runCamera(
	context: CallContext,
	{ callId, mesh, isGranted }: CameraOptions,
): () => void {
	const { store, link, board, tasks, webrtc, videos } = context;
	const chosen = (): Facing | null =>
		tasks.isStopped ? null : (store.value(currentCall)?.facing ?? null);
	let open: { facing: Facing; capture: Capture; tasks: Tasks } | undefined;

	function giveUp(cameraTrouble: CameraTrouble): void {
		if (chosen()) updateCall(context, { facing: null, cameraTrouble });
	}

	async function close(): Promise<void> {
		if (!open) return;
		open.capture.track.enabled = false;
		updateCall(context, { videoId: null });
		// A phone's connection can't be left holding a track that has been released.
		await mesh.sendVideo(null);
		open.tasks.stop();
		open = undefined;
	}

	async function tellServer(isOn: boolean): Promise<void> {
		try {
			board.note(await link.request(callCamera, { callId, isOn }));
		} catch (error) {
			if (!hasCode(error, "cameras_full")) throw error;
			giveUp("full");
		}
	}

	async function start(facing: Facing): Promise<void> {
		const capture = await webrtc
			.capture({ video: { facingMode: facing, ...PICTURE } })
			.catch(() => giveUp("unavailable"));
		if (!capture) return;
		if (chosen() !== facing) return capture.release();

		const videoId = context.newId();
		videos.set(videoId, capture.stream);
		open = { facing, capture, tasks: tasks.branch() };
		open.tasks.onStop(() => {
			videos.delete(videoId);
			// At the end of a call, this lets the connections close first.
			queueMicrotask(capture.release);
		});
		updateCall(context, { videoId });
		await mesh.sendVideo(capture.track);
	}

	return tasks.chore("switching the camera", async () => {
		// Few phones can have both cameras open, so one is closed before the other opens.
		if (open?.facing !== chosen()) await close();
		if (!tasks.isStopped && isGranted() !== (chosen() !== null)) await tellServer(!isGranted());
		const facing = chosen();
		if (facing && !open && isGranted()) await start(facing);
	});
}
