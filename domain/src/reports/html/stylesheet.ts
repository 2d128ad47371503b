// A4 landscape is 1122 by 793 CSS pixels. WebKit scales the page to the paper's width, and Chromium prints it as it is.
// The page is 17 px lower than the paper, so that rounding in either engine cannot add a blank sheet.
const PAGE_WIDTH_PX = 1120;
const PAGE_HEIGHT_PX = 776;
const PAGE_MARGIN_PX = 40;
const HEADER_HEIGHT_PX = 54;
const FOOTER_HEIGHT_PX = 40;

export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * PAGE_MARGIN_PX;
export const CONTENT_HEIGHT_PX = PAGE_HEIGHT_PX - HEADER_HEIGHT_PX - FOOTER_HEIGHT_PX;
export const CELL_PADDING_PX = 6;

export const TEXT_STYLES = {
  body: { fontSizePx: 11, lineHeightPx: 14, isBold: false },
  strong: { fontSizePx: 11, lineHeightPx: 14, isBold: true },
  note: { fontSizePx: 10, lineHeightPx: 14, isBold: false },
  label: { fontSizePx: 10, lineHeightPx: 14, isBold: true },
  name: { fontSizePx: 13, lineHeightPx: 19, isBold: true },
  figure: { fontSizePx: 18, lineHeightPx: 24, isBold: true },
  title: { fontSizePx: 25, lineHeightPx: 32, isBold: true },
};

export type TextStyle = keyof typeof TEXT_STYLES;

const textRules = Object.entries(TEXT_STYLES).map(
  ([name, { fontSizePx, lineHeightPx, isBold }]) =>
    `p.${name} { height: ${lineHeightPx}px; font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px; font-weight: ${isBold ? 700 : 400}; }`,
);

export const STYLESHEET = `
@page { size: A4 landscape; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: #1b2638; font: 10px/14px Helvetica, Arial, 'Liberation Sans', Roboto, sans-serif; font-variant-ligatures: none; }
p { white-space: nowrap; }
${textRules.join('\n')}
p.note, p.label, header, footer { color: #55657c; }
section { width: ${PAGE_WIDTH_PX}px; height: ${PAGE_HEIGHT_PX}px; padding: 0 ${PAGE_MARGIN_PX}px; page-break-inside: avoid; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; padding: 0 ${CELL_PADDING_PX}px; }
header { height: ${HEADER_HEIGHT_PX}px; padding-bottom: 6px; align-items: flex-end; }

header b { flex: none; padding-left: 16px; color: #b91c1c; font-size: 12px; text-transform: uppercase; }
main { height: ${CONTENT_HEIGHT_PX}px; }
footer { height: ${FOOTER_HEIGHT_PX}px; padding-top: 12px; }
.row { display: flex; }
.cell { flex: none; padding: 0 ${CELL_PADDING_PX}px; }
.numeric { display: flex; flex-direction: column; align-items: flex-end; }
.heading { padding: 22px ${CELL_PADDING_PX}px 0; font-size: 13px; font-weight: 700; }
.head { border-bottom: 1px solid #1b2638; }
.line, .reversed { border-bottom: 1px solid #d9e0ea; }
.reversed { background: #f4f6f9; color: #55657c; }
.total { border-bottom: 1px solid #1b2638; background: #edf5ff; }
.masthead { border-bottom: 2px solid #1b2638; }
.figures { background: #edf5ff; }
.figures .cell:last-child p { color: #0b3f91; }
.signature { align-items: flex-end; }
.signature .cell:first-child { align-self: flex-start; }
.signature .cell + .cell p { margin-left: 20px; border-top: 1px solid #1b2638; line-height: 18px; }
.frame { display: flex; align-items: flex-start; justify-content: center; padding: 6px; border: 1px solid #d9e0ea; }
.frame img { width: 100%; height: 100%; object-fit: contain; object-position: top; }
`;
