/** Stands in for a prompt that the phone's system draws. Gives the chosen label, or "" on Escape. */
export function systemPrompt(title: string, text: string, choices: string[]): Promise<string> {
	const form = Object.assign(document.createElement("form"), { method: "dialog" });
	for (const choice of choices) {
		form.append(
			Object.assign(document.createElement("button"), { textContent: choice, value: choice }),
		);
	}

	const dialog = Object.assign(document.createElement("dialog"), {
		className: "system-prompt",
		ariaLabel: title,
	});
	dialog.append(
		Object.assign(document.createElement("h2"), { textContent: title }),
		Object.assign(document.createElement("p"), { textContent: text }),
		form,
	);
	document.body.append(dialog);
	dialog.showModal();

	return new Promise((resolve) => {
		dialog.addEventListener("close", () => {
			dialog.remove();
			resolve(dialog.returnValue);
		});
	});
}
