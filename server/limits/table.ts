const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MIB = 1024 * 1024;

/** How much may be done in a period: by one address before sign-in, and by one account after. */
export const RATES = {
	registrations: { most: 200, seconds: HOUR },
	signIns: { most: 600, seconds: MINUTE },
	connections: { most: 120, seconds: MINUTE },
	lookUps: { most: 300, seconds: HOUR },
	profileChanges: { most: 60, seconds: HOUR },
	prekeyFetches: { most: 2000, seconds: HOUR },
	/** One-time prekeys that one account gets of another. After that it gets the last-resort key. */
	prekeysOfOnePerson: { most: 5, seconds: DAY },
	sends: { most: 1200, seconds: MINUTE },
	resendRequests: { most: 300, seconds: MINUTE },
	receipts: { most: 6000, seconds: MINUTE },
	typing: { most: 240, seconds: MINUTE },
	groupChanges: { most: 600, seconds: HOUR },
	uploadBytes: { most: 10 * 1024 * MIB, seconds: DAY },
	calls: { most: 120, seconds: HOUR },
	callSignals: { most: 6000, seconds: MINUTE },
	/** Every call and event that names no other. */
	requests: { most: 6000, seconds: MINUTE },
} satisfies Record<string, { most: number; seconds: number }>;

/** How much may be held at once. */
const CAPS = {
	sockets: { most: 4 },
	unansweredRequests: { most: 256 },
	unsentBytes: { most: 4 * MIB },
	waitingMessages: { most: 20_000 },
	waitingBytes: { most: 64 * MIB },
} satisfies Record<string, { most: number }>;

export const LIMITS = { ...RATES, ...CAPS };

export type RateName = keyof typeof RATES;
export type LimitName = keyof typeof LIMITS;
export type LimitOverrides = Partial<Record<LimitName, number>>;

/** For tests and benchmarks, which do in a second what people do in a week. */
export const UNTHROTTLED: LimitOverrides = Object.fromEntries(
	[...Object.keys(RATES), "unansweredRequests"].map((name) => [name, Number.MAX_SAFE_INTEGER]),
);
