import escapeHtml from 'escape-html';

/** HTML whose text is already escaped. */
export type Markup = {html: string};

/** A string is text. Null renders nothing. */
type MarkupChild = Markup | string | null;

function renderChild(child: MarkupChild): string {
  return typeof child === 'string' ? escapeHtml(child) : (child?.html ?? '');
}

/** Escapes every attribute value and every string in `children`. */
export function renderElement(
  tagName: string,
  attributes: Record<string, string>,
  ...children: MarkupChild[]
): Markup {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeHtml(value)}"`)
    .join('');
  const content = children.map(renderChild).join('');
  return {html: `<${tagName}${attributeText}>${content}</${tagName}>`};
}

export function renderBlock(
  className: string,
  ...children: MarkupChild[]
): Markup {
  return renderElement('div', {class: className}, ...children);
}

export function renderCell(className: string, text: string): Markup {
  return renderElement('td', {class: className}, text);
}

export function renderRow(className: string, ...cells: Markup[]): Markup {
  return renderElement('tr', {class: className}, ...cells);
}

export function renderTable(className: string, ...rows: Markup[]): Markup {
  return renderElement('table', {class: className}, ...rows);
}

/** `caption` is set at the right of the title. */
export function renderSection(
  title: string,
  caption: string | null,
  ...children: MarkupChild[]
): Markup {
  return renderElement(
    'section',
    {},
    renderBlock(
      'section-heading',
      renderElement('h2', {}, title),
      renderBlock('secondary', caption),
    ),
    ...children,
  );
}

export function renderColumns(...columns: Markup[][]): Markup {
  return renderBlock(
    'columns',
    ...columns.map(column => renderBlock('column', ...column)),
  );
}
