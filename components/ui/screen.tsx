import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, space, themedStyles } from "@/theme";
import { Glow, type GlowStrength } from "./glow";
import { Header } from "./header";
import { useFieldInView } from "./useFieldInView";

interface ScreenProps {
	/** Gives the screen the usual header, with a back button. */
	title?: string;
	/** Any other header. */
	header?: ReactNode;
	glow?: GlowStrength;
	/** The tab bar below already keeps clear of the home bar. */
	inTabs?: boolean;
	/** Stays under the scrolling content and above the keyboard: the place for the main action. */
	footer?: ReactNode;
	children: ReactNode;
}

/** A padded column that scrolls and makes room for the keyboard. */
export function Screen({
	title,
	header,
	glow,
	inTabs,
	footer,
	children,
}: ScreenProps): ReactElement {
	const styles = useStyles();
	const scrollRef = useFieldInView();
	return (
		<ScreenFrame glow={glow}>
			{title ? <Header title={title} /> : header}
			<AboveKeyboard inTabs={inTabs}>
				<ScrollView
					ref={scrollRef}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[column, styles.content]}
				>
					{children}
				</ScrollView>
				{footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
			</AboveKeyboard>
		</ScreenFrame>
	);
}

/** Fills the rest of a `ScreenFrame`, down to the home bar or the keyboard. */
export function AboveKeyboard({
	inTabs,
	children,
}: Pick<ScreenProps, "inTabs" | "children">): ReactElement {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const bottom = inTabs ? 0 : insets.bottom;
	return (
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
			{children}
			<View style={{ height: bottom }} />
		</KeyboardAvoidingView>
	);
}

/** Only the ground and the room for the status bar, for screens that bring their own list. */
export function ScreenFrame({
	glow,
	children,
}: Pick<ScreenProps, "glow" | "children">): ReactElement {
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			{glow && <Glow strength={glow} />}
			{children}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	ground: { flex: 1, backgroundColor: colors.ground },
	fill: { flex: 1 },
	content: { flexGrow: 1, gap: space.xl, padding: space.lg },
	footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
