import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ProfileTag } from "@/components/profiles/profile-tag";
import type { GlowStrength } from "@/components/ui/glow";
import { ScreenFrame } from "@/components/ui/screen";
import { useShell } from "@/contexts/shell";
import { useObserved } from "@/hooks/useObserved";
import { column, space } from "@/theme";

interface CallFrameProps {
	glow: GlowStrength;
	footer: ReactNode;
	children: ReactNode;
}

export function CallFrame({ glow, footer, children }: CallFrameProps): ReactElement {
	const { bottom } = useSafeAreaInsets();
	const line = useObserved(useShell().switchboard.line);
	return (
		<ScreenFrame glow={glow}>
			{line && <ProfileTag profileId={line.id} style={styles.tag} />}
			{children}
			<View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	tag: { marginTop: space.xs },
	footer: { ...column, gap: space.md, padding: space.lg, paddingBottom: space.xl },
});
