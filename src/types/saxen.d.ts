/** The part of saxen's documented API that the app uses; the package has no types. */
declare module 'saxen' {
  type EntityDecoder = (text: string) => string;

  interface Listeners {
    openTag(
      name: string,
      getAttributes: () => Record<string, string>,
      decodeEntities: EntityDecoder,
    ): void;
    closeTag(name: string): void;
    text(text: string, decodeEntities: EntityDecoder): void;
    cdata(text: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof Listeners>(
      name: Name,
      listener: Listeners[Name],
    ): this;
    write(chunk: string): this;
    end(): void;
  }
}
