/** A fault that the person at the command line can mend. It is printed alone, without a stack. */
export class OperatorError extends Error {}
