import { palettes } from '../../theme/tokens';

/** Black on white, and as narrow as its paper: from a receipt roll to A4. */
export const slipStyle = `
  @page { margin: 6mm; }
  html { color-scheme: only light; background: ${palettes.light.card}; }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 120mm; margin: 0 auto; padding: 4mm 1mm; font: 13px/1.55 system-ui, sans-serif; }
  bdi { overflow-wrap: anywhere; }
  small { display: block; font-size: 11.5px; font-weight: 400; }
  header, footer { text-align: center; }
  h1 { font-size: 20px; }
  h2 { font-size: 18px; }
  .row { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; column-gap: 12px; }
  .order { margin-top: 12px; padding: 6px 0; border-top: 2px solid; border-bottom: 2px solid; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  th, td { padding: 6px 0; border-bottom: 1px dotted; text-align: start; vertical-align: top; }
  th { border-bottom-style: solid; font-size: 11.5px; }
  td { font-weight: 600; }
  .quantity { width: 40px; }
  .amount { padding-inline-start: 10px; text-align: end; white-space: nowrap; }
  .totals { padding: 8px 0 12px; }
  .total { margin-top: 4px; font-size: 18px; font-weight: 700; }
  .customer { margin-bottom: 12px; padding: 8px 12px; border: 1px solid; border-radius: 10px; }
  .note { padding: 8px 0; border-bottom: 1px solid; font-weight: 600; white-space: pre-line; }
  tr, section { break-inside: avoid; }
`;
