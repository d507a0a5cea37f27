/** Markup that is already safe. Anything else that goes into `markup` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function textOf(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'object') return content.map(textOf).join('');
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag, so that no user's text can reach the page unescaped. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...values.map(textOf)));
}

export interface TableColumn {
  heading: string;
  /** A name from the style sheet. */
  look?: 'narrow' | 'bar' | 'amount';
}

/** The headings stand in a `thead`, which printers repeat on every page. */
export function table(columns: TableColumn[], rows: Content[][], caption?: Content): Markup {
  const line = (cells: Content[]) =>
    markup`<tr>${columns.map(({ look }, index) => markup`<td class="${look}">${cells[index]}</td>`)}</tr>`;
  return markup`<table>
    <thead>
      ${caption && markup`<tr><th class="caption" colspan="${columns.length}">${caption}</th></tr>`}
      <tr>${columns.map(({ heading, look }) => markup`<th class="${look}">${heading}</th>`)}</tr>
    </thead>
    <tbody>${rows.map(line)}</tbody>
  </table>`;
}
