import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useUnreadTotal } from "@/hooks/useUnreadTotal";
import { useValue } from "@/hooks/useValue";
import { unseenMissedIds } from "@/src/stores/call-log";
import { column, radius, space, themedStyles } from "@/theme";

const TABS = [
	{ route: "index", label: "Chats", icon: "chatbubble" },
	{ route: "calls", label: "Calls", icon: "call" },
	{ route: "settings", label: "Settings", icon: "settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const styles = useStyles();
	const unread = useUnreadTotal();
	const counts = { index: unread, calls: useValue(unseenMissedIds).length, settings: 0 };
	return (
		<View style={[styles.bar, { paddingBottom: insets.bottom }]}>
			<View role="tablist" style={styles.tabs}>
				{TABS.map(({ route, label, icon }) => {
					const isSelected = state.routes[state.index]?.name === route;
					const count = counts[route];
					const counted = route === "calls" ? "missed" : "unread";
					return (
						<Touchable
							key={route}
							role="tab"
							aria-label={label}
							aria-selected={isSelected}
							accessibilityHint={count > 0 ? `${count} ${counted}` : undefined}
							pressedScale={0.94}
							onPress={() => navigation.navigate(route)}
							style={styles.tab}
						>
							<View style={[styles.pill, isSelected && styles.selected]}>
								<Icon name={icon} color={isSelected ? "text" : "muted"} />
								<CountBadge count={count} label={counted} style={styles.badge} />
							</View>
							<Text
								variant="caption"
								color={isSelected ? "text" : "muted"}
								maxFontSizeMultiplier={1.4}
							>
								{label}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.line,
		backgroundColor: colors.ground,
	},
	tabs: { ...column, flexDirection: "row" },
	tab: { flex: 1, alignItems: "center", gap: space.xxs, paddingVertical: space.sm },
	pill: {
		paddingHorizontal: space.xl,
		paddingVertical: space.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.ground,
	},
	selected: { backgroundColor: colors.fill },
	badge: {
		position: "absolute",
		top: -space.xs,
		start: space.xxl + space.sm,
		borderWidth: 2,
		borderColor: colors.ground,
	},
}));
