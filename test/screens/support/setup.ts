import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

// Each library's own mock of its native half.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

configure({ asyncUtilTimeout: 20_000 });
