import type { CallGate } from "../../calls";
import { updateCall } from "../../calls/context";
import type { Facing } from "../../ports/webrtc";
import { currentCall, endedCall, incomingCall } from "../../stores/calls";
import type { Value } from "../../stores/engine/definitions";
import { type Observable, observable, type Settable } from "../../support/observable";
import type { Notifications } from "../notifications";
import type { ShellParts } from "../parts";
import { switchProfile } from "../profile-actions";
import { isQuiet } from "../quiet";
import { announceCalls } from "./call-notices";
import { createHandset } from "./handset";
import type { Line } from "./line";

const CALL_VALUES: Value<unknown>[] = [currentCall, incomingCall, endedCall];

/** Shares one phone among the profiles' calls. It runs with or without a screen. */
export interface Switchboard {
	/** The profile whose call the screen should show. */
	line: Observable<Line | null>;
	/** Whether the user has put the call aside to use the chats. */
	isMinimized: Settable<boolean>;
}

export function createSwitchboard(shell: ShellParts, { permission }: Notifications): Switchboard {
	const { device, profiles, whereabouts, tasks } = shell;
	const { lifecycle } = device;
	const handset = createHandset(shell);
	const lines = new Set<Line>();
	const shown = observable<Line | null>(null);
	const isMinimized = observable(false);
	let talk: { line: Line; conversationId: string; pausedFacing?: Facing | null } | undefined;

	const lineWith = (value: Value<unknown>): Line | undefined =>
		[...lines].find(({ client }) => client.store.value(value));

	function isLineQuiet({ id }: Line): boolean {
		const profile = profiles.find(id);
		return !profile || isQuiet(profile.settings, device.clock.now());
	}

	// A profile that can't ring tells its server nothing, since "busy" would tie it to the other.
	function gateOf(line: Line): CallGate {
		const isOwnOrFree = (value: Value<unknown>): boolean => (lineWith(value) ?? line) === line;
		return {
			mayRing: () => !isLineQuiet(line) && isOwnOrFree(currentCall) && isOwnOrFree(incomingCall),
			mayCall: () => isOwnOrFree(currentCall),
			makeWay: handset.makeWay,
		};
	}

	function returnToChat({ id }: Line, conversationId: string): void {
		const href = `/chat/${conversationId}`;
		const place = whereabouts.get();
		if (place?.profileId === id && place.href === href) return;
		tasks.detach("returning to a chat", switchProfile(shell, id, href));
	}

	function refresh(): void {
		for (const line of lines) line.client.calls.obey(gateOf(line));
		const [talking, ringing, ended] = CALL_VALUES.map(lineWith);
		const call = talking?.client.store.value(currentCall) ?? null;

		if (talk && !call && !isMinimized.get() && lines.has(talk.line)) {
			returnToChat(talk.line, talk.conversationId);
		}
		if (ringing || (call && !talk)) isMinimized.set(false);
		if (talking && call) talk ??= { line: talking, conversationId: call.conversationId };
		else talk = undefined;

		shown.set(talking ?? ringing ?? ended ?? null);
		const isNoticeable = lifecycle.phase() !== "background" || permission.get() === "granted";
		handset.follow(call, ringing !== undefined && isNoticeable);
	}

	/** Both systems stop a camera in the background, and the others would see a frozen picture. */
	function pauseCameraWhileAway(): void {
		if (!talk) return;
		const { client } = talk.line;
		if (lifecycle.phase() === "background") {
			talk.pausedFacing ??= client.store.value(currentCall)?.facing;
			updateCall(client, { facing: null });
		} else if (talk.pausedFacing) {
			updateCall(client, { facing: talk.pausedFacing });
			talk.pausedFacing = null;
		}
	}

	profiles.onOpened((line) => {
		lines.add(line);
		for (const value of CALL_VALUES) line.client.store.watchValue(value, refresh);
		announceCalls(shell, line, () => isLineQuiet(line));
		line.client.tasks.onStop(() => {
			lines.delete(line);
			refresh();
		});
		refresh();
	});
	tasks.onStop(profiles.subscribe(refresh));
	for (const listener of [refresh, pauseCameraWhileAway])
		tasks.onStop(lifecycle.onChange(listener));

	return { line: shown, isMinimized };
}
