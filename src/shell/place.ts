/** A route within one profile. */
export interface Place {
	profileId: string;
	href: string;
}

const PROFILE_MARK = "#profile=";

/** A place as the one string that a notification carries. */
export function formatPlace({ profileId, href }: Place): string {
	return `${href}${PROFILE_MARK}${profileId}`;
}

export function parsePlace(text: string): Place {
	const [href = "/", profileId = ""] = text.split(PROFILE_MARK);
	return { profileId, href };
}
