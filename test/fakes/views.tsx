import { View } from "react-native";
import type { NativeViews } from "@/contexts/native-views";

export const fakeViews: NativeViews = {
	PhotoCamera: () => <View testID="photo-camera" />,
	CallVideo: () => <View testID="call-video" />,
	QrScanner: (props) => <View testID="qr-scanner" {...props} />,
};
