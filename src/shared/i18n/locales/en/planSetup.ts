export const planSetup = {
  title: 'Plan setup',
  calculate: 'Calculate',
  calculating: 'Calculating…',
  editCargo: 'Edit cargo',
  mode: {
    recommend: {
      title: 'Recommend',
      detail: 'Cheapest mix, your own fleet first',
    },
    selected: {
      title: 'Choose vehicles',
      detail: 'Pick types and how many of each',
    },
  },
  category: {
    label: 'Vehicles to recommend',
    trucks: 'Trucks',
    containers: 'Containers',
  },
  vehicles: {
    title: 'Vehicles',
    addMarket: 'Add market vehicles',
    addOwn: 'Add your own vehicle',
    marketTitle: 'Market vehicles',
    marketHint: 'Vehicles that are not needed stay out of the plan.',
    estimatedCost: 'Est. {{cost}}',
    source: {
      own: 'you have {{available}}',
      market: 'market',
      restored: 'from the earlier plan',
    },
  },
  stops: {
    title: 'Delivery order',
    dragHint: 'Drag to reorder',
    atDoor: 'At the door',
    loadedFirst: 'Loaded first',
    zones: 'Stops from the cab to the door: {{stops}}',
    moved: 'Now stop {{stop}}',
    move: {
      first: 'Deliver first',
      earlier: 'Deliver one stop earlier',
      later: 'Deliver one stop later',
      last: 'Deliver last',
    },
  },
  singleStop: {
    title: 'Cargo',
    units: 'Units',
    weight: 'Weight',
    volume: 'Volume',
    hint: 'All of it goes to one stop. Give items different stops, and each stop unloads without moving other cargo.',
  },
  charge: {
    trial_one: 'Uses your last trial. Running it again is free.',
    trial_other: 'Uses 1 of your {{count}} trials. Running it again is free.',
    repeat: 'Free: you have calculated this load before.',
    quotaExceeded: 'No trials left. A new calculation needs Pro.',
  },
  blocker: {
    'too-many-units': 'Too many units for one plan.',
    'no-vehicles': 'Add at least one vehicle to calculate.',
    'nothing-fits': 'None of the cargo fits these vehicles.',
  },
  noCargo: {
    title: 'Nothing to plan yet',
    message: 'Add cargo to this folder first.',
    action: 'Add cargo',
  },
  noVehicles: {
    trucks: 'No trucks to recommend',
    containers: 'No containers to recommend',
    message:
      'Add one of your own, choose vehicles above, or switch market vehicles on under Fleet.',
  },
  tooManyUnits: {
    title: '{{unitCount, number}} units are too many',
    message:
      'A plan holds up to {{maxCount, number}}. Take out {{excessCount, number}}, or enter small goods as the pallets that they ship on.',
  },
  unfit: {
    title_one: '{{count, number}} item fits none of these vehicles',
    title_other: '{{count, number}} items fit none of these vehicles',
    someMessage:
      'Check the figures or choose a larger vehicle. You can also calculate now and load the rest.',
    allMessage: 'Check the figures or choose a larger vehicle.',
    leftOut_one: '{{count, number}} item will be left out.',
    leftOut_other: '{{count, number}} items will be left out.',
    more_one: 'And {{count, number}} more item',
    more_other: 'And {{count, number}} more items',
  },
  progress: {
    title: 'Planning the load',
    message: 'Checking stacks, stop order and axle loads.',
  },
  longRun: {
    title: 'This is taking longer than usual',
    message: 'The calculation is still running. You can keep waiting, or cancel and lose nothing.',
    keepWaiting: 'Keep waiting',
  },
  failed: {
    engine: {
      title: 'The calculation failed',
      message: 'It cost nothing, and your input is unchanged. Try again, or with other vehicles.',
    },
    storage: {
      title: 'The plan could not be saved',
      message: 'It cost nothing. Free up some storage on this device and calculate again.',
    },
  },
};
