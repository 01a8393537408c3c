/** Builders for the back office's writes. Each refreshes the lists that carry one of `tags`. */
export function writesOf(build, ...tags) {
  const write = (query) => build.mutation({ query, invalidatesTags: tags });
  return {
    write,
    /** Creates a record, or changes the one whose `id` is given. */
    save: (url) => write(({ id, ...body }) => (id ? { url: `${url}/${id}`, method: 'PATCH', body } : { url, body })),
    remove: (url) => write((id) => ({ url: `${url}/${id}`, method: 'DELETE' })),
  };
}
