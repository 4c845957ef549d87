/** HTML whose text is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | false | undefined | Markup | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(renderContent).join('');
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value other than Markup. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  );
}
