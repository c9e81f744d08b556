/** Something for the developer to put right. Its message is one sentence, with the fix. */
export class SetupProblem extends Error {}
