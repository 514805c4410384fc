// The English, German and Spanish words of packing lists, as normalizeWords spells them.
import type { KG_PER_UNIT, MM_PER_UNIT } from '../../../shared/units/units';

export type SourceLengthUnit = keyof typeof MM_PER_UNIT;
export type SourceWeightUnit = keyof typeof KG_PER_UNIT;

function indexWords<Key extends string>(wordsByKey: Record<Key, string>): Map<string, Key> {
  const keys = Object.keys(wordsByKey) as Key[];
  return new Map(keys.flatMap((key) => wordsByKey[key].split(/\s+/).map((word) => [word, key])));
}

export const LENGTH_UNIT_BY_WORD = indexWords<SourceLengthUnit>({
  mm: 'mm mms millimeter millimeters millimetre millimetres milimetros',
  cm: 'cm cms centimeter centimeters centimetre centimetres zentimeter centimetros',
  m: 'm mt mts mtr mtrs meter meters metre metres metern metro metros',
  in: '" in ins inch inches zoll pulg pulgada pulgadas',
  ft: "' ft foot feet fuss pie pies",
});

export const WEIGHT_UNIT_BY_WORD = indexWords<SourceWeightUnit>({
  g: 'g gr grs gram grams gramm gramos',
  kg: 'kg kgs kgm kilo kilos kilogram kilograms kilogramm kilogramos',
  t: 't to tn tm mt ton tons tonne tonnes tonnen tonelada toneladas',
  oz: 'oz ounce ounces onzas',
  lb: 'lb lbs pound pounds libra libras',
});

const WORDS_BY_TERM = {
  // Dimensions
  length: 'length len lgth long lange laenge largo longitud',
  width: 'width wid wide breite ancho anchura',
  height: 'height hgt ht high hohe hoehe alto altura',
  depth: 'depth deep thickness tiefe starke dicke fondo profundidad espesor grosor',
  diameter: 'diameter dia diam od durchmesser diametro',
  size: `size sizes dimension dimensions dim dims measurement measurements meas abmessung abmessungen
    abm abmasse masse grosse groesse medida medidas dimensiones tamano`,
  outer: 'outer outside external packed packing master aussen exterior exteriores embalaje',
  inner: 'inner inside internal innen interior interiores',
  // Weight
  weight: 'weight weights wt wgt gewicht gew peso pesos',
  gross: 'gross brutto bruto brutos',
  net: 'net nett netto neto netos',
  total: `total totals ttl tot sum line row extended shipment gesamt ges summe zeile zeilen
    positions sendungs totales linea`,
  each: 'each ea single einzel unitario unitaria',
  per: 'per je pro por',
  // Counts
  count: 'qty qtty qnty quantity quantities count anzahl anz menge cantidad cant ctd cdad',
  amount: 'amount',
  number: 'no nos nr num nro number numbers nummer numero id',
  shipped: 'shipped delivered loaded geliefert liefer enviada entregada',
  unit: 'unit einheit unidad ud und',
  piece: 'piece pc pce stuck stueck stk stck st pieza pza',
  pieces: 'pieces pcs units items stuckzahl stueckzahl einheiten piezas pzas unidades uds unds',
  carton: `carton ctn box case crate package pkg pack parcel karton kiste packstuck packstueck
    kollo collo paket caja bulto paquete`,
  cartons: `cartons ctns boxes cases crates packages pkgs packs parcels drums rolls bundles bags
    kartons kisten fasser rollen bidones rollos sacos
    packstucke packstuecke colli collis kolli pakete cajas cartones bultos paquetes`,
  pallet: 'pallet plt skid palette pal palet pale tarima',
  pallets: 'pallets plts skids paletten europaletten palets pales tarimas',
  // Text
  name: 'name bezeichnung benennung nombre denominacion',
  description: 'description desc descr designation beschreibung kurztext descripcion concepto',
  goods: `item product products article goods cargo commodity contents content material artikel
    produkt ware waren ladegut gut inhalt articulo producto mercancia mercaderia contenido`,
  reference: 'sku ref reference part model marks label referenz art referencia modelo',
  type: 'type kind typ tipo',
  stop: 'stop stops drop dropoff stopp halt haltestelle entladereihenfolge parada',
  destination: `destination dest consignee recipient delivery unloading ziel zielort entladestelle
    abladestelle entladeort lieferort lieferadresse empfanger empfaenger destino destinatario
    entrega descarga`,
  // Constraints
  stackable: 'stackable stack stacking stapelbar stapelbarkeit apilable remontable',
  noTopLoad: 'notopload unstackable nonstackable',
  maxStack: 'maxstack stapelfaktor',
  upright: 'upright aufrecht stehend vertical',
  // Columns that are never imported. The numbers of `figure` show the file's decimal separator.
  figure: `volume vol volumetric cbm m3 ft3 cft cuft cbf cubic cube ldm price value cost rate usd eur
    gbp chargeable taxable tare density capacity volumen lademeter preis wert betrag kosten tara
    frachtpflichtig frachtpflichtiges auflast traglast volumetrico cubicaje precio valor importe
    coste costo tasable`,
  unrelated: `hs hts tariff taric ean gtin barcode date time phone note notes remark remarks comment
    comments terms country customer supplier shipper zolltarif datum termin bemerkung bemerkungen
    land kunde kunden lieferant arancel arancelaria fecha hora observaciones pais cliente proveedor`,
};

export type Term = keyof typeof WORDS_BY_TERM;

export const TERM_BY_WORD = indexWords<Term>(WORDS_BY_TERM);

/** Abbreviations that name an axis only in a header without unknown words, unlike in "B/L No". */
export const AXIS_BY_ABBREVIATION = indexWords({
  length: 'l lg',
  width: 'w b br an anch',
  height: 'h al alt',
  // Spanish "A" is ancho or alto. Like a depth, it is the axis that no other column names.
  depth: 'd t p a',
});

export const FILLER_WORDS = new Set('x by in of the en de del der'.split(' '));

/** Symbols and word boundaries that normalizeWords would drop, applied in order to a raw header. */
export const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/([a-z]{2})([A-Z])/g, '$1 $2'],
  [/[ø⌀∅φ]/gi, ' diameter '],
  [/#|\bn\.? ?[°º]/gi, ' no '],
  [/[€$£]/g, ' price '],
  [/\bdía\b/gi, ' fecha '],
  [/["″”]\s*[)\]]?$/, ' inch'],
  [/[/／]/g, ' per '],
];

const COMPOUND_STEMS = `gewicht brutto netto gesamt einzel anzahl menge lange laenge breite hohe
  hoehe durchmesser abmessung preis volumen bezeichnung beschreibung nummer datum zolltarif`;

/** Phrases, abbreviations and German compounds, rewritten in order as words of the vocabulary. */
export const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/\bt ?([gn] ?w)\b/g, 'total $1'],
  [/\bg (per )?wt?\b|\bgwt?\b|\bgr (?=wt|weight)/g, 'gross weight '],
  [/\bn (per )?wt?\b|\bnwt?\b/g, 'net weight '],
  [/\bu (per )?wt?\b/g, 'unit weight'],
  [/\bc (per )?no\b/g, 'carton no'],
  [/\bq ty\b|\b(no|number) of\b|^nos$/g, 'qty'],
  [/^(tons|tonnes|tonnen|toneladas)$/, 'weight t'],
  [/\bc per u\b/g, 'each'],
  [/\bhandling units?\b|^h per u\b|\bladeeinheiten\b/g, 'packages'],
  [/\b(per|je|pro) pos(ition)?\b|\bext (?=weight|wt)/g, 'total '],
  [/\b(in|im|en) (?=(carton|ctn|box|karton|caja)\b)/g, 'per '],
  [/\b(euro?|einweg) ?(?=pal)/g, ''],
  [/\bdim(ensional)? (weight|wt)\b|\bloading met\w+|\bmetros lineales|\bcu ft\b/g, 'volume'],
  [/\b(non|not|no|nicht|do not) (stack|stapel|apil|remont)\w*|\bno top load\b/g, 'notopload'],
  [/\bmax\w* (top )?load\b|\btop load\b|\bstack\w* (weight|load|height)\b/g, 'capacity'],
  [/\bmax\w* (stack|layers|tiers|lagen|stapel|capas|apil)\w*|\bstack\w* limit\b/g, 'maxstack'],
  [/\bthis (side|way) up\b|\bnicht kipp\w+|\bde pie\b|\bno volcar\b/g, 'upright'],
  [/\b(ship|deliver) to\b/g, 'destination'],
  [/\b([lwbhdta]|an|al)x([lwbhdta]|an|al)(?:x([lwbhdta]|an|al))?\b/g, '$1 $2 $3'],
  [/\b(?=lwh|lbh|whd|wdh|hwd|bht|hbt)(\w)(\w)(\w)\b/g, '$1 $2 $3'],
  [/\b(pack|aussen|innen|karton|paletten)masse?\b/g, '$1 masse'],
  [/^mass\b(?!.*\b[cm]?m$)/, 'weight'],
  [new RegExp(COMPOUND_STEMS.replace(/\s+/g, '|'), 'g'), ' $& '],
];

export const FLAG_BY_WORD = indexWords({
  yes: 'yes y true 1 x ✓ ✔ ja j wahr si sí s verdadero',
  no: 'no n false 0 nein falsch falso',
});

/** Cells that repeat the property instead of answering yes. */
export const FLAG_PHRASES = {
  stackable: /^(stackable|stapelbar|apilable|remontable)$/i,
  noTopLoad:
    /^((non|not|no|nicht|un|do not)[ -]?(stack(able)?|stapelbar|apilable|remontable)|no top load)$/i,
  upright: /^(upright( only)?|this (side|way) up|aufrecht|stehend|vertical)$/i,
};

/** In a column of tick marks, an empty cell means no. */
export const TICK_MARK_PATTERN = /^[x✓✔]$/i;

const TOTAL_WORDS =
  '(grand |sub ?)?totals?|(sub)?totales|total general|sum|suma|ttl|(zwischen|gesamt|end)?summe|' +
  '(ins)?gesamt(gewicht)?|ubertrag|(carried|brought) forward|suma y sigue';

export const TOTAL_LABEL_PATTERN = new RegExp(`^(${TOTAL_WORDS})$`);
export const TOTAL_WORD_PATTERN = new RegExp(`\\b(${TOTAL_WORDS})\\b`);

/** "Stop 3" and its translations; the group is the number. */
export const NUMBERED_STOP_PATTERN = /^(?:stopp?|drop|parada|#) ?#?(\d+)$/i;
