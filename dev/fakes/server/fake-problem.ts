export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The fake server answered ${status} ${code}.`);
  }
}
