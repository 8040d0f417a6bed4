/** A problem with the machine or the command line. Its message is shown alone, without a stack. */
export class SetupError extends Error {}
