import {Parser} from 'saxen';

import {ImportError} from '../errors';

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names have no namespace prefix. */
export interface XmlHandlers {
  /** Attribute values still hold their entities, such as `&amp;`. */
  onOpen?(
    name: string,
    getAttributes: () => XmlAttributes,
    decodeEntities: (text: string) => string,
  ): void;
  /** `text` is the element's content after its last child. */
  onClose?(name: string, text: string): void;
}

/** Parses one document with `handlers`. */
export type XmlParser = (handlers: XmlHandlers) => Promise<void>;

// About 15 ms of parsing on Hermes.
const SLICE_LENGTH = 16 * 1024;
// saxen scans an unfinished token again with every slice, which is quadratic. A cell holds at most 32,767 characters.
const MAX_TOKEN_LENGTH = 256 * 1024;

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Waits for `onSlice` after each slice of text. Without chunks, calls no handler. */
export async function parseXml(
  chunks: readonly string[],
  {onOpen, onClose}: XmlHandlers,
  onSlice: (sliceLength: number) => Promise<void>,
): Promise<void> {
  if (chunks.length === 0) {
    return;
  }
  let text = '';
  let tokenLength = 0;
  const parser = new Parser();
  parser.on('error', () => {
    throw new ImportError('damagedWorkbook');
  });
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    text = '';
    tokenLength = 0;
    onOpen?.(removePrefix(name), getAttributes, decodeEntities);
  });
  parser.on('text', (value, decodeEntities) => {
    text += decodeEntities(value);
  });
  parser.on('cdata', value => {
    text += value;
  });
  parser.on('closeTag', name => {
    onClose?.(removePrefix(name), text);
    text = '';
  });

  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      const slice = chunk.slice(start, start + SLICE_LENGTH);
      tokenLength += slice.length;
      if (tokenLength > MAX_TOKEN_LENGTH) {
        throw new ImportError('damagedWorkbook');
      }
      parser.write(slice);
      await onSlice(slice.length);
    }
  }
  parser.end();
}
