/** What is wrong with a file or one of its cells, in words for the person who saved it. */
export class ImportProblem extends Error {
  constructor(message, code = 'bad_file', details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

const QUOTED_LENGTH = 40;

export const quoted = (text) => `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}"`;
