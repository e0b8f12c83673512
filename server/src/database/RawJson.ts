/** JSON that is already text, such as the database builds. With a tag it can answer 304. */
export class RawJson {
  constructor(
    readonly text: string,
    readonly tag?: string,
  ) {}
}
