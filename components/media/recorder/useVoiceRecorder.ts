import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useDevice } from "@/contexts/device";
import { useFeedback } from "@/contexts/feedback";
import { useAction } from "@/hooks/useAction";
import { useAttempt } from "@/hooks/useAttempt";
import { type Desk, discardTake, keepTake, sendTake } from "@/src/actions/tray";
import { AppError } from "@/src/errors";
import { type Meter, type Recording, record } from "@/src/media/recording";

const SILENCE: Meter = { elapsedMs: 0, levels: [] };

type Grip = "held" | "handsFree";

/** What becomes of a take. One that ends without the user's word is kept. */
type Fate = "send" | "discard" | "keep";

interface Session {
	recording?: Recording;
	fate?: Fate;
}

function conclude(session: Session, fate: Fate): void {
	session.fate ??= fate;
	session.recording?.stop();
}

export interface VoiceRecorder {
	/** Undefined while nothing is being recorded. */
	grip: Grip | undefined;
	meter: Meter;
	begin(grip: Grip): void;
	lock(): void;
	end(fate: Fate): void;
	/** Sends the take that was kept. */
	send(): void;
}

interface Options {
	replyTo: string | undefined;
	mayRecord(): Promise<boolean>;
	onSent(): void;
}

export function useVoiceRecorder(
	desk: Desk,
	{ replyTo, mayRecord, onSent }: Options,
): VoiceRecorder {
	const device = useDevice();
	const { toast } = useFeedback();
	const [grip, setGrip] = useState<Grip>("held");
	const [meter, setMeter] = useState(SILENCE);
	const session = useRef<Session>({});

	async function deliver(): Promise<void> {
		await sendTake(desk, { replyTo });
		onSent();
	}

	async function capture(firstGrip: Grip): Promise<void> {
		const current: Session = {};
		const fate = (): Fate | undefined => current.fate;
		session.current = current;
		setGrip(firstGrip);
		setMeter(SILENCE);
		if (!(await mayRecord())) return;
		// The finger has left already, perhaps to answer the system's question.
		if (fate()) throw new AppError("take_too_short");

		device.haptics.play("press");
		current.recording = record(device, setMeter);
		const take = await current.recording.take.catch((error: unknown) => {
			if (fate() !== "discard") throw error;
		});
		if (take) keepTake(desk, take);
		device.haptics.play(fate() === "send" ? "success" : "press");
		if (fate() === "discard") discardTake(desk);
		if (fate() === "send") await deliver();
	}

	const capturing = useAttempt(capture, ({ message }) => toast(message));
	const sending = useAction(deliver);

	useFocusEffect(useCallback(() => () => conclude(session.current, "keep"), []));

	return {
		grip: capturing.isBusy ? grip : undefined,
		meter,
		begin: capturing.run,
		lock() {
			device.haptics.play("tap");
			setGrip("handsFree");
		},
		end: (fate) => conclude(session.current, fate),
		send: sending.run,
	};
}
