export const TICKET_WIDTH_MM = 80;
/** The longest page that receipt printer drivers commonly offer. A longer ticket continues on a second page. */
export const TICKET_HEIGHT_MM = 297;

/** Only black on white, because a thermal printer has no greys. System fonts, because the print view loads no assets. */
export const TICKET_STYLES = `
  @page { size: ${TICKET_WIDTH_MM}mm ${TICKET_HEIGHT_MM}mm; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    max-width: ${TICKET_WIDTH_MM}mm; margin: 0 auto; padding: 4mm;
    color: black; background: white; overflow-wrap: anywhere;
    font: 10pt/1.4 -apple-system, Roboto, 'Noto Sans Arabic', sans-serif;
  }
  header { text-align: center; padding-bottom: 2mm; }
  h1 { margin: 2mm 0 1mm; border: 0.7mm solid; border-radius: 2mm; font-size: 30pt; line-height: 1.3; }
  section, li { padding: 2mm 0; border-top: 0.3mm dashed; break-inside: avoid; }
  li { display: flex; gap: 2mm; }
  .row { display: flex; align-items: baseline; gap: 2mm; }
  .row > span { flex: 1; }
  .row > b { white-space: nowrap; }
  .large { font-size: 13pt; font-weight: bold; }
  .quantity { min-width: 8mm; white-space: nowrap; }
  .item { flex: 1; min-width: 0; }
  .option { margin-top: 0.5mm; }
  .note { margin-top: 1.5mm; padding: 1mm 2mm; border: 0.4mm solid; border-radius: 1.5mm; }
  .note > p { font-size: 11pt; font-weight: bold; white-space: pre-line; }
  .stamp { margin-top: 1.5mm; padding: 1mm 2mm; border: 1mm double; font-size: 11pt; font-weight: bold; }
`;
