/** The time that rendering may hold the JavaScript thread before the screen gets a turn. */
const TIME_SLICE_MS = 40;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to embed as it is. */
export type Html = { readonly markup: string };

type Content = Html | string | number | false | null | undefined | readonly Content[];

function serializeContent(content: Content): string {
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (match) => ENTITIES[match]);
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(serializeContent).join('');
}

/** The report's only source of markup: it escapes every string. Attribute values must be quoted. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return {
    markup: contents.reduce<string>(
      (result, content, index) => result + serializeContent(content) + literals[index + 1],
      literals[0],
    ),
  };
}

/** Like `map`, for lists of thousands of rows: it yields to the event loop between time slices. */
export async function renderEach<Value>(
  values: readonly Value[],
  render: (value: Value) => Html | Promise<Html>,
): Promise<Html[]> {
  const parts: Html[] = [];
  let sliceStartMs = Date.now();
  for (const value of values) {
    parts.push(await render(value));
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  }
  return parts;
}
