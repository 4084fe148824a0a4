/** Printers often drop backgrounds, so rules and weight carry the structure. */
export const STYLE = `
@page { margin: 16mm 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #555b55 } }
* { box-sizing: border-box }
html { color-scheme: light; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; color: #1b1c1a; font: 9.5pt/1.35 -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif }
h1, h2, h3, p, dl, dd, figure { margin: 0; overflow-wrap: anywhere }
h1 { font-size: 20pt; line-height: 1.2; margin: 4pt 0 2pt }
h2 { font-size: 14pt; margin-top: 22pt; break-after: avoid }
h3 { font-size: 11pt; margin: 18pt 0 4pt; break-after: avoid }
header { padding-bottom: 10pt; border-bottom: 2pt solid #006c4c }
.top { display: flex; justify-content: space-between; gap: 12pt }
.top b { color: #006c4c; letter-spacing: 0.08em; text-transform: uppercase }
small, dt, th, footer, .quiet { color: #555b55 }
small { font-size: 8pt; font-weight: normal }
dd small { display: block }
td > bdi { margin-right: 2pt }
small bdi { display: inline-block }
dl { display: flex; flex-wrap: wrap; gap: 8pt; margin-top: 12pt; break-inside: avoid; break-after: avoid }
dl div { flex: 1; padding: 8pt 10pt; border: 0.75pt solid #c9d0c8; border-radius: 6pt }
dd { font-size: 15pt; font-weight: bold; overflow-wrap: normal }
table { width: 100%; border-collapse: collapse }
tr, figure, footer { break-inside: avoid }
th, td { padding: 4pt 5pt; text-align: left; vertical-align: baseline; border-bottom: 0.5pt solid #dde3dc }
th { font-size: 8pt; border-bottom: 1pt solid #868d86 }
.text { min-width: 72pt; overflow-wrap: anywhere }
.day, .amount { width: 1%; white-space: nowrap }
.amount { padding-left: 10pt; text-align: right; font-variant-numeric: tabular-nums }
.bill { font-weight: bold; background: #eff5ef }
.bill + .entry, .total { break-before: avoid }
.total td { font-weight: bold; border-top: 1.5pt solid #1b1c1a; border-bottom: 0 }
footer { margin-top: 16pt; font-size: 8pt }
.receipts h2 { margin-bottom: 8pt }
figure { display: inline-block; width: 50%; padding: 0 8pt 12pt 0; vertical-align: top }
figcaption { margin-bottom: 4pt; font-size: 8.5pt }
img { display: block; max-width: 100%; max-height: 100mm; border: 0.5pt solid #c9d0c8 }
`;
