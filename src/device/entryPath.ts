/** Some tools name a zip's entries `./items.json` or `photos\a.jpg`. */
export const cleanEntryPath = (name: string) => name.replaceAll('\\', '/').replace(/^\.\//, '');
