import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { PROJECT_ROOT } from "@/scripts/expo";
import { findViolations } from "@/test/browser/support/accessibility";
import type { Phone } from "@/test/browser/support/phone";
import type { Scheme } from "@/theme/colors";

// The usual one is last, so that the story goes on in it.
const SIZES = {
	"320": { width: 320, height: 568, textScale: 1 },
	"large-text": { width: 390, height: 844, textScale: 1.4 },
	usual: { width: 390, height: 844, textScale: 1 },
};

export function pictureFile(name: string, scheme: Scheme, size = "usual"): string {
	return path.join(PROJECT_ROOT, "screenshots", `${scheme}-${size}`, `${name}.png`);
}

/** As a phone's text size does, which a browser has no setting for. Icons and initials stay. */
function scaleText(scale: number): void {
	const id = "text size";
	for (const earlier of document.getAnimations()) if (earlier.id === id) earlier.cancel();
	if (scale === 1) return;
	const scaled = (length: string): string => length.replace(/[\d.]+/, (px) => `${+px * scale}`);
	const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] *, input, textarea")]
		.map((element) => ({ element, style: getComputedStyle(element) }))
		.filter(({ style }) => style.fontFamily.startsWith("Inter"))
		.filter(({ element }) => element.parentElement?.ariaHidden !== "true")
		.map(({ element, style }) => ({
			element,
			larger: { fontSize: scaled(style.fontSize), lineHeight: scaled(style.lineHeight) },
		}));
	for (const { element, larger } of texts) element.animate(larger, { id, fill: "forwards" });
}

/** Layouts that depend on a measurement take a few frames. */
async function settle(page: Page): Promise<void> {
	await page.evaluate(async () => {
		await Promise.allSettled([...document.images].map((image) => image.decode()));
		for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
	});
}

/** Once the screen shows `words`, takes it in both schemes and every size, and checks it with axe. */
export async function shoot({ page }: Phone, name: string, words: string | RegExp): Promise<void> {
	await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
	await page.addStyleTag({ content: ".notification-tray { display: none }" });
	for (const scheme of ["dark", "light"] as const) {
		await page.emulateMedia({ colorScheme: scheme });
		for (const [size, { textScale, ...viewport }] of Object.entries(SIZES)) {
			await page.setViewportSize(viewport);
			await page.evaluate(scaleText, textScale);
			await settle(page);
			await page.screenshot({ path: pictureFile(name, scheme, size) });
		}
		expect.soft(await findViolations(page), `${name}, ${scheme}`).toEqual([]);
	}
}
