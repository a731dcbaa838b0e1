/** Makes `fetch` resolve `content` for any URI, without I/O. Returns the spy. */
export function stubFetch(content) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(content));
}
