/** HTML source. Only `createElement` and `createImage` make one, so a plain string is always treated as text. */
export interface Markup {
  source: string;
}

/** A piece of a page whose height is known before printing. */
export interface Block extends Markup {
  heightPx: number;
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

function formatAttributes(attributes: Record<string, string>): string {
  return Object.entries(attributes)
    .map(([name, value]) => (value === '' ? '' : ` ${name}="${escapeHtml(value)}"`))
    .join('');
}

export function createElement(
  tagName: string,
  attributes: Record<string, string>,
  children: (Markup | string)[],
): Markup {
  const content = children.map((child) => (typeof child === 'string' ? escapeHtml(child) : child.source)).join('');
  return { source: `<${tagName}${formatAttributes(attributes)}>${content}</${tagName}>` };
}

export function createImage(jpegBase64: string, description: string): Markup {
  return { source: `<img${formatAttributes({ alt: description, src: `data:image/jpeg;base64,${jpegBase64}` })}>` };
}

export function createBlock(className: string, heightPx: number, children: (Markup | string)[]): Block {
  return { ...createElement('div', { class: className, style: `height:${heightPx}px` }, children), heightPx };
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((totalPx, block) => totalPx + block.heightPx, 0);
}
