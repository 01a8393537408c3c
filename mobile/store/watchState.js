/** Calls `onChange` with each new value of a selector. Returns the function that stops watching. */
export function watchState(store, select, onChange) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    onChange(value);
  });
}
