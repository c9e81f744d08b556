const ESM_ONLY = "uuid|tinybase|@noble";

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			displayName: "node",
			testEnvironment: "node",
			testMatch: ["<rootDir>/**/*.test.ts"],
			transform: { "\\.[jt]s$": "@swc/jest" },
			transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
			moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
		},
	],
};
