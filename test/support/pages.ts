/** Every item of a paged list, in order. */
export async function readAll(person, path, field) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const { data } = await person.get(path, { params: { cursor } });
    items.push(...data[field]);
    cursor = data.nextCursor;
  }
  return items;
}
