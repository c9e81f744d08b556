/** Reads `?name=value` from the address, and remembers it for as long as the tab stays open. */
export function tabSetting(name: string): string | null {
	const key = `preview.${name}`;
	const given = new URLSearchParams(location.search).get(name);
	if (given) sessionStorage.setItem(key, given);
	return sessionStorage.getItem(key);
}
