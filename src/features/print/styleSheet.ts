import { Markup } from './html';

// Black on white only: emphasis is by weight, so that a photocopy loses nothing.
export const STYLE_SHEET = new Markup(`
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: #000; font: 10.5pt/1.45 sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; }
  time { white-space: nowrap; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 7mm 0 2mm; font-size: 14pt; break-after: avoid; }
  p { margin: 1.5mm 0; }
  small { font-size: 9pt; }
  table { width: 100%; margin-bottom: 5mm; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  tr + tr:last-child { break-before: avoid; }
  th, td { padding: 1.2mm 1.5mm; border-bottom: 0.5pt solid #000; text-align: left; vertical-align: top; }
  th { border-bottom-width: 1.5pt; }
  .caption { border: 0; font-size: 11.5pt; }
  .narrow, .amount { width: 1%; white-space: nowrap; }
  .bar { width: 30mm; }
  .amount { text-align: right; }
  .together { break-inside: avoid; }
  section + .own-page, .own-page + section { break-before: page; }
  .signs h2 { font-size: 20pt; }
  .sign-box { margin: 3mm 0; padding: 2mm 5mm; border: 2pt solid #000; font-size: 16pt; break-inside: avoid; }
  .sign-box h3 { margin: 0; font-size: 18pt; }
  .units { font-size: 10.5pt; }
  footer { margin-top: 7mm; font-size: 9pt; break-inside: avoid; }
`);
