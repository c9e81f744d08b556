const ESM_ONLY = "uuid|tinybase|@noble";
const PHONE_SOURCES = "@?react-native|@?expo|standard-navigation";

const ALIAS = { "^@/(.*)$": "<rootDir>/$1" };

// ML-KEM calls Math.imul in its inner loops, and a global is slow to reach from Jest's sandbox.
const sandboxInjectedGlobals = ["Math"];

const screens = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/screens/all.ts"],
	sandboxInjectedGlobals,
	setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.ts"],
	transformIgnorePatterns: [`/node_modules/(?!${PHONE_SOURCES}|${ESM_ONLY})`],
	moduleNameMapper: {
		...ALIAS,
		// A phone's XMLHttpRequest doesn't exist here, so requests go out through Node's.
		"^axios$": require.resolve("axios"),
		// The entry that Metro takes. In the CommonJS one, Babel misses the gesture's worklets.
		"^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
	},
});

const inNode = {
	testEnvironment: "node",
	sandboxInjectedGlobals,
	transform: { "\\.[jt]s$": "@swc/jest" },
	transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
	moduleNameMapper: ALIAS,
};

module.exports = {
	testTimeout: 60_000,
	maxWorkers: "100%",
	projects: [
		{
			...inNode,
			displayName: "node",
			testMatch: ["<rootDir>/**/*.test.ts"],
			testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/services/"],
		},
		{ ...inNode, displayName: "services", testMatch: ["<rootDir>/test/services/*.test.ts"] },
		screens("ios"),
		screens("android"),
	],
};
