/** Something that the operator must fix. It is printed without a stack. */
export class StartError extends Error {}
