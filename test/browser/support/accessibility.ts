import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

export async function findViolations(page: Page): Promise<string[]> {
	// The app has no frames, so axe needs no second page to gather their results in.
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
	);
}

/** Checks the screen against WCAG 2.2 AA. It looks again, since text that is fading in lacks contrast. */
export async function expectAccessible(page: Page): Promise<void> {
	await expect.poll(() => findViolations(page)).toEqual([]);
}
