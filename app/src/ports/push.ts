export type Push = object; // SLOT
