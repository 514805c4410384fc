// Prints the CPU time from the bytes of a CSV file to its preview. Run it without a JIT, as Hermes.
import { readFileTable } from '../src/features/import-cargo/model/readTable';
import { previewTable } from '../test/import/previewTable';

const ROW_COUNT = 5000;

const TABLES = {
  'plain numbers': {
    header: 'name,L,W,H,weight,qty,stop',
    createRow: (index: number) =>
      `Carton ${index},${300 + (index % 700)},400,300,${5 + (index % 40)}.5,4,${1 + (index % 8)}`,
  },
  'sizes, units and stop names': {
    header: 'Pos.;Bezeichnung;Maße (cm);Bruttogewicht;Colli;Empfänger;Stapelbar;Preis',
    createRow: (index: number) =>
      `${index};Küchenkarton ${index};${30 + (index % 70)},5 × 40 × 30;14,5 kg;4;Lager Süd ${index % 8};ja;1.234,50 €`,
  },
};

async function measureTables(): Promise<void> {
  for (const [name, { header, createRow }] of Object.entries(TABLES)) {
    const rows = Array.from({ length: ROW_COUNT }, (_, index) => createRow(index));
    const bytes = Buffer.from([header, ...rows].join('\r\n'));
    const startUsage = process.cpuUsage();
    const result = await readFileTable({
      name,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    });
    const validRowCount = 'table' in result ? previewTable(result.table).drafts.length : 0;
    const { user, system } = process.cpuUsage(startUsage);
    console.log(`${name}: ${validRowCount} rows in ${Math.round((user + system) / 1000)} ms`);
  }
}

void measureTables();
