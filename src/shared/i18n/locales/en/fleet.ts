export const fleet = {
  catalog: {
    'van-3-5-t': '3.5 t box van',
    'truck-7-5-t': '7.5 t truck',
    'truck-12-t': '12 t truck',
    'truck-18-t': '18 t truck',
    trailer: '13.6 m trailer',
    'mega-trailer': '13.6 m mega trailer',
    'box-truck-26-ft': '26 ft box truck',
    'dry-van-53-ft': '53 ft dry van',
    'flatbed-48-ft': '48 ft flatbed',
    'step-deck-53-ft': '53 ft step-deck',
    'container-20-ft': '20 ft container',
    'container-40-ft': '40 ft container',
    'high-cube-40-ft': '40 ft high cube',
    'high-cube-45-ft': '45 ft high cube',
  },
  axleNames: {
    front: 'Front axle',
    rear: 'Rear axle',
    drive: 'Drive axle',
    trailer: 'Trailer axle',
  },
};
