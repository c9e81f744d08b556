import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, TextInput } from "react-native";
import { space } from "@/theme";

/** For a scroll view that the keyboard shrinks. iOS would leave the field in use out of sight. */
export function useFieldInView(): RefObject<ScrollView | null> {
	const ref = useRef<ScrollView>(null);
	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () => {
			const frame = ref.current?.getNativeScrollRef();
			frame?.measure((_x, _y, _width, room) => {
				TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (_left, top, _, height) => {
					const y = top + height + space.xxl - room;
					if (y > 0) ref.current?.scrollTo({ y });
				});
			});
		});
		return () => subscription.remove();
	}, []);
	return ref;
}
