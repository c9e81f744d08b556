import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

// Each library's own mock of its native half.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

// Reanimated's mock lacks this. It is added in place, because expo-router installs that mock again.
Object.assign(require("react-native-reanimated/mock"), { useReducedMotion: () => false });

// The first test to draw a screen also waits for Babel to transform React Native.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 30_000 });

// Real sockets and storage change the screen whenever they answer, which no `act` can enclose.
beforeEach(() => {
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
