// @types/papaparse would add Node's globals to the app, so the one function in use is declared here.
declare module 'papaparse' {
  export function unparse(rows: unknown[][], config: { escapeFormulae: RegExp }): string;
}
