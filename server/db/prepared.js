class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_target, name) => new Placeholder(name) });

/** The name under which PostgreSQL keeps the plan of each prepared query's text. */
export const statementNames = new Map();

/** A query that is built and planned once. `build(scope, $)` writes `$.plate` where `scope.run` will give a value. */
export function prepared(build) {
  const compiledByEngine = {};
  return (scope, values) => {
    const { engine } = scope.context;
    if (!compiledByEngine[engine]) {
      const compiled = build(new scope.constructor(scope.context, placeholders.operatorId), placeholders).compile();
      // A kept plan for `select *` would fail once a newer server had added a column.
      if (!compiled.sql.includes('*') && !statementNames.has(compiled.sql))
        statementNames.set(compiled.sql, `prepared_${statementNames.size}`);
      compiledByEngine[engine] = compiled;
    }
    const compiled = compiledByEngine[engine];
    const valueOf = ({ name }) => (name === 'operatorId' ? scope.operatorId : (values[name] ?? null));
    return {
      ...compiled,
      parameters: compiled.parameters.map((value) => (value instanceof Placeholder ? valueOf(value) : value)),
    };
  };
}
