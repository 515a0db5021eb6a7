/** A key could not be read or understood. Nothing may be seeded or overwritten. */
export class UnreadableData extends Error {
  constructor(
    readonly key: string,
    cause?: unknown,
  ) {
    super(`The stored “${key}” could not be read.`, { cause });
  }
}

export class NewerData extends Error {
  constructor() {
    super('This data was saved by a newer version of Hourwick.');
  }
}
