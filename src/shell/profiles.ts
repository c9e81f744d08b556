import { createAccount, deleteAccount, recoverAccount, wipeProfile } from "../actions/enrolment";
import type { Client } from "../client";
import { AppError, refuseInput } from "../errors";
import type { Device } from "../ports/device";
import { clearProfileData, type ProfilePorts } from "../stores/profile-data";
import type { SecretRecord } from "../stores/secret-record";
import { type Observable, observable } from "../support/observable";
import { createSignal, type Subscribe } from "../support/signal";
import type { Timing } from "../support/timing";
import { takeTurns } from "../support/turns";
import { type LocalProfile, type Opening, openProfile } from "./profile";
import { NEW_PROFILE, type ProfileSettings, profileRecord } from "./records";

export const MAX_PROFILES = 5;
export const PROFILE_LIMIT_NOTE = `Alcove holds up to ${MAX_PROFILES} profiles.`;

// Profiles live in numbered slots, so there is no list of them that could be lost or go stale.
interface Slot {
	id: string;
	record: SecretRecord<ProfileSettings>;
	opening: Opening | null;
	isLeaving: boolean;
}

export type NewProfile = Pick<ProfileSettings, "serverUrl"> &
	Partial<Pick<ProfileSettings, "label" | "color">> & { joinCode?: string };

export interface Profiles extends Observable<LocalProfile[]> {
	/** Fires for each client as it starts. What hooks into it ends through `client.tasks.onStop`. */
	onOpened: Subscribe<{ id: string; client: Client }>;
	find(id: string): LocalProfile | undefined;
	/** Opens all that aren't running yet. */
	open(): Promise<void>;
	/** Creates an account and gives the new profile's id. */
	add(profile: NewProfile): Promise<string>;
	update(id: string, settings: Partial<ProfileSettings>): Promise<void>;
	/** Drops what can't be read, and gets the account back from its server with the keys alone. */
	recover(id: string): Promise<void>;
	/** Deletes the account on its server, and nothing on the phone. */
	deleteOnServer(id: string): Promise<void>;
	/** Whether this phone is deleting the account, which makes a 401 no news. */
	isLeaving(id: string): boolean;
	wipe(id: string): Promise<void>;
	close(): Promise<void>;
}

export function createProfiles(device: Device, timing: Timing): Profiles {
	const slots = Array.from({ length: MAX_PROFILES }, (_, index): Slot => {
		const id = `${index + 1}`;
		return { id, record: profileRecord(device.secrets, id), opening: null, isLeaving: false };
	});
	const list = observable<LocalProfile[]>([]);
	const opened = createSignal<{ id: string; client: Client }>();
	const inTurn = takeTurns();

	function portsOf({ id, record }: Slot): ProfilePorts {
		return { ...device, profileId: id, serverUrl: record.get().serverUrl };
	}

	function publish(): void {
		list.set(
			slots.flatMap(({ id, record, opening }) =>
				opening ? [{ id, settings: record.get(), ...opening }] : [],
			),
		);
	}

	async function open(slot: Slot): Promise<void> {
		if (slot.opening?.client) return;
		await slot.record.load();
		slot.opening = await openProfile(portsOf(slot), timing);
		publish();
		if (slot.opening?.client) opened.emit({ id: slot.id, client: slot.opening.client });
	}

	function change(id: string, work: (slot: Slot) => Promise<void>): Promise<void> {
		return inTurn(async () => {
			const slot = slots.find((each) => each.id === id);
			if (!slot?.opening) throw new AppError("closed");
			await work(slot).finally(publish);
		});
	}

	return {
		get: list.get,
		subscribe: list.subscribe,
		onOpened: opened.subscribe,
		find: (id) => list.get().find((profile) => profile.id === id),
		open: () =>
			inTurn(async () => {
				for (const slot of slots) await open(slot);
			}),
		add: ({ joinCode, ...settings }) =>
			inTurn(async () => {
				const slot = slots.find(({ opening }) => !opening);
				if (!slot) refuseInput(PROFILE_LIMIT_NOTE);
				await slot.record.update({ ...NEW_PROFILE, ...settings });
				await createAccount(portsOf(slot), joinCode).finally(async () => {
					await open(slot);
					if (!slot.opening) await slot.record.erase();
				});
				return slot.id;
			}),
		update: (id, settings) => change(id, ({ record }) => record.update(settings)),
		recover: (id) =>
			change(id, async (slot) => {
				await clearProfileData(portsOf(slot));
				await recoverAccount(portsOf(slot)).finally(() => open(slot));
			}),
		deleteOnServer: (id) =>
			change(id, async (slot) => {
				slot.isLeaving = true;
				try {
					await deleteAccount(portsOf(slot));
				} catch (error) {
					slot.isLeaving = false;
					throw error;
				}
			}),
		isLeaving: (id) => slots.some((slot) => slot.id === id && slot.isLeaving),
		wipe: (id) =>
			change(id, async (slot) => {
				await slot.opening?.client?.close();
				await wipeProfile(portsOf(slot));
				await slot.record.erase();
				slot.opening = null;
				slot.isLeaving = false;
			}),
		close: () =>
			inTurn(async () => {
				await Promise.all(slots.map(({ opening }) => opening?.client?.close()));
			}),
	};
}
