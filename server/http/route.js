import { id } from '#rules/schemas/fields.js';
import { readBody } from './bodies.js';
import { invalid, notFound, tooLarge } from './errors.js';
import { signedIn } from './guard.js';
import { limitRate } from './rates.js';
import { sendJson } from './respond.js';
import { withUploads } from './uploads.js';

class Reply {
  constructor(status, value) {
    Object.assign(this, { status, value });
  }
}

export const reply = (status, value) => new Reply(status, value);
export const created = (value) => reply(201, value);

/** One row of the route table, from which the server, its OpenAPI page and the access test are all made. */
export function route(line, options, handler) {
  const [method, path] = line.split(' ');
  return { method, path, ...options, handler };
}

function validate(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const issues = error.issues.slice(0, 5);
  const message = issues.map((issue) => [issue.path.join('.'), issue.message].filter(Boolean).join(': ')).join(' ');
  if (issues.some((issue) => issue.params?.tooLarge)) throw tooLarge(message);
  throw invalid(message, { fields: Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message])) });
}

/** The caller is checked before any of the body is read. */
export function handlerOf(context, definition) {
  const { who, path, body, query, raw, images, handler } = definition;
  const idParams = path.match(/(?<=:)(\w+_)?id\b/g) ?? [];

  async function identify(req) {
    if (who === 'anyone') return limitRate(context, req);
    return who.identify ? who.identify(context, req) : signedIn(context, req, who);
  }

  function handle(input) {
    if (body && !raw) input.body = validate(body, input.body);
    return handler(input);
  }

  return async (req, res) => {
    const input = { context, req, res, params: req.params, scope: await identify(req) };
    for (const name of idParams) {
      input.params[name] = id.safeParse(input.params[name]).data;
      if (!input.params[name]) throw notFound();
    }
    if (query) input.query = validate(query, req.query);
    if ((body || raw) && !images) input.body = await readBody(raw, req, res);

    const result = await (images
      ? withUploads(images, req, res, (form) => handle({ ...input, ...form }))
      : handle(input));
    if (result instanceof Reply) sendJson(res, result.status, result.value);
    else if (result !== undefined && result !== res) sendJson(res, 200, result);
    else if (!res.headersSent) res.status(204).end();
  };
}
