import { createContext, use } from "react";
import type { Shell } from "@/src/shell";

export const ShellContext = createContext<Shell | null>(null);

/** The lock, the preferences and every profile. */
export function useShell(): Shell {
	const shell = use(ShellContext);
	if (!shell) throw new Error("useShell needs a ShellContext above it");
	return shell;
}
