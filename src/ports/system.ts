export type Unsubscribe = () => void;

export interface Clock {
	/** Milliseconds since 1970 on a clock that the user can change. */
	now(): number;
	/** Milliseconds that only go forward. They start again with the app and may pause in sleep. */
	monotonic(): number;
	/** Resolves once the touches and drawing that are waiting have had their turn. */
	giveWay(): Promise<void>;
}

export interface NetworkMonitor {
	onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** "inactive" is on screen but covered, as in the app switcher or under a system prompt. */
export type AppPhase = "active" | "inactive" | "background";

export interface Lifecycle {
	phase(): AppPhase;
	onChange(listener: (phase: AppPhase) => void): Unsubscribe;
}

export type LogSink = (level: "warn" | "error", line: string) => void;
