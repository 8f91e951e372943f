export type Push = object;
