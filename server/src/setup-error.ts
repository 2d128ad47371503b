/** A fault in the environment. Its message is one line that says what to do, and is printed without a stack. */
export class SetupError extends Error {}
