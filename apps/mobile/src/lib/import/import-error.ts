/** Input that cannot be imported. `title` and `message` are shown to the user. */
export class ImportError extends Error {
  readonly title: string;

  constructor(title: string, message: string) {
    super(message);
    this.title = title;
  }
}
