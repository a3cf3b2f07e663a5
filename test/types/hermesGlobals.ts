/*
 * Part of the app's TypeScript program. Hermes has none of these, so each line
 * must be an error; it stops being one if a dependency's typings bring in the
 * DOM, Node or a later ECMAScript library.
 */

// @ts-expect-error ES2023
export const toSorted = [1].toSorted;
// @ts-expect-error ES2024
export const groupBy = Object.groupBy;
// @ts-expect-error DOM
export type DocumentGlobal = typeof document;
// @ts-expect-error DOM and Node
export type TextDecoderGlobal = typeof TextDecoder;
// @ts-expect-error Node
export type BufferGlobal = typeof Buffer;
// @ts-expect-error Node
export type FileSystemModule = typeof import('node:fs');
