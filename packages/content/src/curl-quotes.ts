/** Turns typed quotation marks and apostrophes into printer's ones. */
export function curlQuotes(text: string): string {
  return text
    .replace(/(^|[\s([—–])"/g, '$1“')
    .replace(/(^|[\s([—–“])'(?=[^\s\d])/g, '$1‘')
    .replace(/‘"/g, '‘“')
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}
