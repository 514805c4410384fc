import type { Catalog } from '../en';

export const plan: Catalog['plan'] = {
  leg: {
    departure: 'Abfahrt',
    after: 'Nach {{stop}}',
    atDeparture: 'bei Abfahrt',
    afterStop: 'nach Stopp {{stop}}',
  },
  axleGroup: {
    front: 'Vorderachsen',
    rear: 'Hinterachsen',
    drive: 'Antriebsachsen',
    trailer: 'Aufliegerachsen',
  },
  axleLevel: {
    ok: 'Innerhalb der Grenze',
    'near-limit': 'Nahe der Grenze',
    overloaded: 'Überladen',
    'too-light': 'Zu leicht',
  },
  ends: {
    front: 'Stirnwand',
    cab: 'Fahrerhaus',
    door: 'Tür',
  },
  position: {
    atFront: 'An der Stirnwand',
    fromFront: '{{distance}} ab Stirnwand',
    extent: '{{start}} bis {{end}} ab Stirnwand',
    left: 'links',
    center: 'mittig',
    right: 'rechts',
    fullWidth: 'volle Breite',
    layer: 'Lage {{layer}}',
    layers: 'Lagen {{first}}–{{last}}',
  },
  orientation: {
    upright: 'Aufrecht',
    onSide: 'Auf der Seite',
    onEnd: 'Hochkant',
    lengthwise: 'längs',
    crosswise: 'quer',
    cylinder: {
      x: 'Liegend, längs',
      y: 'Liegend, quer',
      z: 'Stehend',
    },
  },
  unplaced: {
    'too-large': 'Zu groß für die Fahrzeuge oder ihre Türen',
    'too-heavy': 'Schwerer als jede Nutzlast',
    'no-space': 'Kein Platz oder keine Nutzlast mehr frei',
  },
  warning: {
    overloaded: '{{axle}} ist {{leg}} um {{excess}} überladen ({{load}} von {{limit}}).',
    'too-light':
      '{{axle}} ist {{leg}} zu leicht: {{load}}, zum Lenken und für Traktion sind {{limit}} nötig.',
    'near-limit': '{{axle}} erreicht {{percent}} {{leg}} ({{load}} von {{limit}}).',
    payload: 'Die Ladung überschreitet die Nutzlast um {{excess}}.',
    offLeft: 'Der Schwerpunkt liegt {{leg}} um {{percent}} links der Mitte.',
    offRight: 'Der Schwerpunkt liegt {{leg}} um {{percent}} rechts der Mitte.',
    offFront: 'Der Schwerpunkt liegt {{leg}} um {{percent}} vor der Mitte.',
    offRear: 'Der Schwerpunkt liegt {{leg}} um {{percent}} hinter der Mitte.',
    frontGap: 'Die Ladung beginnt {{length}} hinter der Stirnwand. Lücke ausstauen.',
    gap: 'Bei {{start}} ab Stirnwand bleibt eine Lücke von {{length}}. Lücke ausstauen.',
    chocks: 'Liegende Zylinder mit Keilen sichern.',
    splitStop: '{{stop}} ist auf die Fahrzeuge {{vehicles}} verteilt.',
    shortStop_one: 'Für {{stop}} fehlt {{count, number}} Packstück.',
    shortStop_other: 'Für {{stop}} fehlen {{count, number}} Packstücke.',
  },
};
