/** State that each running server has one of, such as a cache, made on first use. */
export function perContext(create) {
  const made = new WeakMap();
  return (context) => {
    if (!made.has(context)) made.set(context, create(context));
    return made.get(context);
  };
}
