/** Something the developer has to put right. Its message is one sentence that says how. */
export class StartProblem extends Error {}
