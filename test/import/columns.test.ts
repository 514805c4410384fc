import { previewText, summarizeRows } from './previewText';

const BOX = 'Box 600x400x300 14.5kg x40';

test.each([
  ['field names', 'name,lengthMm,widthMm,heightMm,weightKg,qty', 'Box,600,400,300,14.5,40'],
  [
    '"in" as a preposition',
    'Item;Length in cm;Width in cm;Height in cm;Weight in kg;Qty',
    'Box;60;40;30;14.5;40',
  ],
  ['one unit for all sides', 'Name,L,W,H (cm),kg,Qty', 'Box,60,40,30,14.5,40'],
  ['a unit for each side', 'Name,L (m),W (cm),H (mm),Weight (g),Qty', 'Box,0.6,40,300,14500,40'],
  ['unit columns', 'Name,Qty,L,W,H,Dim unit,Weight,Weight unit', 'Box,40,60,40,30,CM,14500,g'],
  ['width, depth and height', 'Name,Width cm,Depth cm,Height cm,kg,Qty', 'Box,40,60,30,14.5,40'],
  ['length, width and depth', 'Name,Length cm,Width cm,Depth cm,kg,Qty', 'Box,60,40,30,14.5,40'],
  ['a size with height first', 'Name,H x W x L (cm),kg,Qty', 'Box,30x40x60,14.5,40'],
  ['a base size and a height', 'Name,L x W (cm),Height (cm),kg,Qty', 'Box,60x40,30,14.5,40'],
  ['a size under an unknown header', 'Name,Format,kg,Qty', 'Box,60x40x30 cm,14.5,40'],
  ['a merged size header', 'Name,Dimensions (cm),,,kg,Qty', 'Box,60,40,30,14.5,40'],
  ['sides between x columns', 'Name,Dimensions (cm),,,,,kg,Qty', 'Box,60,x,40,x,30,14.5,40'],
  [
    'the carton size after the product size',
    'Name,Product size (cm),Carton size (cm),kg,Ctns',
    'Box,5x5x5,60x40x30,14.5,40',
  ],
  ['a garment size', 'Name,Size,Meas. (cm),kg,Ctns', 'Box,XL,60x40x30,14.5,40'],
  [
    'numbers, codes, prices and volumes',
    'Item,Item no.,B/L No,Description,HS code,Unit price,Amount,Volume weight,Volume (l),L cm,W cm,H cm,Weight kg,Qty',
    '1,4711,88,Box,8471.30,2.5,100,12,72,60,40,30,14.5,40',
  ],
  [
    'pieces per carton',
    'Name,Pcs/Ctn,Qty per carton,Total pcs,No. of cartons,Size cm,kg/ctn',
    'Box,12,12,480,40,60x40x30,14.5',
  ],
  ['a package type', 'Package type,Name,Packages,Size cm,kg', 'Carton,Box,40,60x40x30,14.5'],
  ['a range of carton numbers', 'C/No,Description,Size cm,G.W./ctn kg', '11-50,Box,60x40x30,14.5'],
  [
    'pieces without their cartons',
    'Name,Qty,Pcs/Ctn,Carton size cm,G.W./ctn kg',
    'Box,475,12,60x40x30,14.5',
  ],
  [
    'a "To" column',
    'From,To,Name,No. of carton,Size cm,Total weight kg',
    '11,50,Box,40,60x40x30,580',
  ],
  [
    'handling units',
    'Handling unit qty,Pieces,Long description,Size cm,Ext wt (kg)',
    '40,480,Box,60x40x30,580',
  ],
  [
    'axes with their letters',
    'Artículo;Cajas;Largo (L) cm;Ancho (A) cm;Alto (A) cm;Kg/caja;Día',
    'Box;40;60;40;30;14,5;Lunes',
  ],
  ['meters as "mt"', 'Nombre;Cant.;Medidas (mt);Peso (kg)', 'Box;40;0,6x0,4x0,3;14,5'],
  [
    'gross total before net per unit',
    'Name,Qty,Size cm,Net weight each kg,Total gross weight kg',
    'Box,40,60x40x30,13,580',
  ],
  [
    'the row weight before the weight of a piece',
    'Name,Pcs,Ctns,Size cm,G.W./pc kg,T.G.W. kg',
    'Box,480,40,60x40x30,1.2,580',
  ],
  [
    'a gross weight beside a net unit weight',
    'Name,Qty,Size cm,Unit net weight kg,Gross weight kg',
    'Box,40,60x40x30,13,580',
  ],
  ['a tare weight', 'Name,Qty,Size cm,Tare weight kg,Weight kg', 'Box,40,60x40x30,1,14.5'],
  [
    'German compounds',
    'Pos.;Artikelnummer;Artikelbezeichnung;Stückzahl;Anzahl Kartons;Maße (LxBxH) in cm;Nettogewicht kg;Gesamtbruttogewicht kg;Einzelpreis',
    '1;4711;Box;480;40;60 x 40 x 30;520;580;9,90',
  ],
  ['German abbreviations', 'Ware;Anz.;B cm;H cm;T cm;Gew. je Stk. in t', 'Box;40;40;30;60;0,0145'],
  ['German "Masse" as a mass', 'Ware;Colli;Abmessungen [cm];Masse [kg]', 'Box;40;60/40/30;14,5'],
  [
    'German without umlauts',
    'Inhalt;Menge;Laenge cm;Breite cm;Hoehe cm;Stueckgewicht kg',
    'Box;40;60;40;30;14,5',
  ],
  [
    'Spanish packages',
    'Ref.;Mercancía;Uds;Nº de bultos;Medidas (L x An x Al) cm;Peso neto kg;Peso bruto total (kg)',
    'A1;Box;480;40;60x40x30;520;580',
  ],
  [
    'Spanish "A" for two axes',
    'Artículo;Cajas;L (cm);A (cm);A (cm);Kg/caja',
    'Box;40;60;40;30;14,5',
  ],
  [
    'two languages',
    'Bezeichnung / Description;Länge / Length cm;Breite / Width cm;Höhe / Height cm;Gewicht / Weight kg;Kartons / Cartons',
    'Box;60;40;30;14,5;40',
  ],
  ['full-width brackets', 'Name,SIZE（CM）,Weight（KGS）,CTNS', 'Box,60*40*30,14.5,40'],
])('maps %s without a question', (_description, header, row) => {
  expect(summarizeRows([header, row])).toEqual([BOX]);
  expect(previewText([header, row]).questions).toEqual([]);
});

test.each([
  ['units below the names', ['Name,Length,Width,Height,Weight,Qty', ',cm,cm,cm,kg,pcs']],
  ['sides below a group', ['Name,Dimensions (cm),,,Weight,Qty', ',L,W,H,kg,']],
  [
    'groups above the names',
    [',Dimensions (cm),,,Weight (kg),', 'Name,Length,Width,Height,Each,Qty'],
  ],
  [
    'groups, names and units',
    [',Carton,,,,', 'Name,Length,Width,Height,Weight,Qty', ',[cm],[cm],[cm],[kg],'],
  ],
  [
    'a translation',
    [
      'Ware,Länge cm,Breite cm,Höhe cm,Gewicht kg,Anzahl',
      'Goods,Length,Width,Height,Weight,Quantity',
    ],
  ],
  [
    'shipment totals above',
    [
      'Consignee,Packages,Gross weight,Volume',
      'ACME,40,580,2.9',
      '',
      'Name,L cm,W cm,H cm,Weight kg,Qty',
    ],
  ],
  [
    'shipment details above',
    ['Consignee:,ACME,,,Total weight:,', 'Name,L cm,W cm,H cm,Weight kg,Qty'],
  ],
])('reads a header with %s', (_description, headerLines) => {
  const lines = [...headerLines, 'Box,60,40,30,14.5,40'];
  expect(summarizeRows(lines)).toEqual([BOX]);
  expect(previewText(lines).questions).toEqual([]);
});

test('takes the columns in order without a header', () => {
  expect(previewText(['Box\t600\t400\t300\t14.5\t40\t2']).drafts).toMatchObject([
    { name: 'Box', lengthMm: 600, widthMm: 400, heightMm: 300, weightKg: 14.5, qty: 40, stop: 2 },
  ]);
});

test('does not guess the columns under an unknown header', () => {
  const preview = previewText(['Nazwa;Ilość;Waga;Dł.;Szer.;Wys.', 'Box;40;14,5;60;40;30']);
  expect(preview.missingFields).toEqual(['length', 'width', 'height', 'weight']);
});

test('does not guess the columns of a table of numbers', () => {
  expect(previewText(['600,400,300,14.5,40']).drafts).toEqual([]);
});

test('names rows by their number without a name column', () => {
  expect(previewText(['L,W,H,kg', '600,400,300,5']).drafts[0].name).toBe('Row 2');
});

test.each([
  [
    'cartons and pallets',
    ['Name,Cartons,Pallets,Pallet size cm,kg/pallet', 'Box,80,2,120x80x100,300'],
    2,
  ],
  [
    'numbered cases and their pieces',
    ['Case no.,Name,Pcs,Size cm,kg', '7,Box,12,60x40x30,14.5'],
    1,
  ],
  [
    'a range of carton numbers and their contents',
    ['C/No,Name,Qty,Size cm,kg', '11-50,Box,480,60x40x30,14.5'],
    40,
  ],
  [
    'numbered pallets and their cartons',
    ['Pallet #,Name,Cartons,Size cm,kg', '7,Shoes,40,120x80x150,320'],
    1,
  ],
  [
    'ordered and shipped units',
    ['Name,Qty ordered,Qty shipped,Size cm,kg', 'Box,50,40,60x40x30,14.5'],
    40,
  ],
])('asks which column counts the units between %s', (_description, lines, expectedQty) => {
  expect(previewText(lines)).toMatchObject({
    questions: ['quantityColumn'],
    drafts: [{ qty: expectedQty }],
  });
});

test.each([
  ['that complete each other', '10,6'],
  ['that repeat each other', '10.5,126'],
])('reads columns of feet and inches %s', (_description, cells) => {
  const lines = [
    'Name,Length (ft),Length (in),Width (in),Height (in),lb',
    `Genset,${cells},40,50,900`,
  ];
  expect(previewText(lines).drafts[0].lengthMm).toBe(3200);
});

test('does not take the weight of a piece for that of its carton', () => {
  const lines = ['Name,Pcs,Ctns,Size cm,kg/pc', 'Box,480,40,60x40x30,1.2'];
  expect(previewText(lines).missingFields).toEqual(['weight']);
});

test('does not count pieces when the column of cartons is empty', () => {
  const lines = ['Name,Pcs,Ctns,Size cm,kg/ctn', 'Box,480,,60x40x30,14.5'];
  expect(summarizeRows(lines)).toEqual(['qty:missing']);
});

test('does not take delivery dates for stops', () => {
  const lines = ['Name,Size cm,kg,Delivery', 'Box,60x40x30,14.5,2026-03-04'];
  expect(previewText(lines).stopNames).toEqual({});
});

test('asks to confirm units that the table does not name', () => {
  expect(previewText(['Name,L,W,H,Weight', 'Box,600,400,300,5']).questions).toEqual(['units']);
});

test('preselects the units of a note', () => {
  const lines = ['Name,L,W,H,Weight', 'Box,60,40,30,10', 'All dimensions in cm and weights in lbs'];
  expect(summarizeRows(lines)).toEqual(['Box 600x400x300 4.536kg x1']);
});

test("a chosen unit replaces the header's", () => {
  const lines = ['Name,Size (mm),kg,Qty', 'Box,60x40x30,14.5,40'];
  expect(summarizeRows(lines, { choices: { lengthUnit: 'cm' } })).toEqual([BOX]);
});

test("a cell's unit wins over the header's", () => {
  expect(summarizeRows(['Name,L mm,W mm,H mm,kg,Qty', 'Box,0.6 m,40cm,300,14.5,40'])).toEqual([
    BOX,
  ]);
});
