/** Something that the operator must mend. It is printed without a stack. */
export class StartError extends Error {}
