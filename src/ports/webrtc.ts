/** Sound or pictures, from this device or from someone else's. */
export interface MediaTrack {
	readonly id: string;
	readonly kind: string;
	enabled: boolean;
}
