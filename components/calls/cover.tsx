import { type ReactElement, useEffect } from "react";
import { Keyboard } from "react-native";
import { Layer, type LayerProps } from "@/components/ui/layer";

/** A layer that no field underneath, such as Unlock's, can put the keyboard over. */
export function Cover(props: LayerProps): ReactElement {
	useEffect(() => {
		Keyboard.dismiss();
		const subscription = Keyboard.addListener("keyboardDidShow", Keyboard.dismiss);
		return () => subscription.remove();
	}, []);
	return <Layer {...props} />;
}
