import type { ColorName } from "@/theme";

export type ButtonVariant = "primary" | "secondary" | "plain" | "accept" | "danger" | "dangerSoft";

export const buttonVariants: Record<ButtonVariant, { surface?: ColorName; content: ColorName }> = {
	primary: { surface: "ink", content: "onInk" },
	secondary: { surface: "fill", content: "text" },
	plain: { content: "text" },
	accept: { surface: "accent", content: "onInk" },
	danger: { surface: "danger", content: "onDanger" },
	dangerSoft: { surface: "dangerSoft", content: "danger" },
};
