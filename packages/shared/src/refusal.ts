/** An expected failure. Its message, and the detail beneath it, are written for the owner. */
export class Refusal extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.name = 'Refusal';
    this.detail = detail;
  }
}
