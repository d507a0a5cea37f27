/** What most homes and most small kitchens have, by where it stands. Search finds the rest. */
export const USUAL_KINDS = {
  kitchen: [
    'refrigerator',
    'microwave',
    'rice-cooker',
    'gas-stove',
    'induction-cooktop',
    'dishwasher',
    'range-hood',
    'toaster',
    'electric-pot',
  ],
  living: [
    'air-conditioner',
    'tv',
    'disc-recorder',
    'vacuum',
    'light-fixture',
    'fan',
    'electric-heater',
    'oil-heater',
    'air-purifier',
    'mattress',
    'sofa',
  ],
  washing: ['washer', 'drum-washer', 'hair-dryer', 'bidet-seat', 'bath-dryer', 'ventilation-fan'],
  house: ['gas-water-heater', 'heat-pump-water-heater', 'smoke-alarm', 'intercom'],
  personal: ['smartphone', 'computer', 'printer', 'car', 'used-car', 'electric-bicycle', 'bicycle'],
  cooling: [
    'commercial-refrigerator',
    'commercial-freezer',
    'cold-table',
    'ice-machine',
    'refrigerated-showcase',
    'commercial-air-conditioner',
  ],
  cooking: [
    'commercial-gas-range',
    'fryer',
    'combi-oven',
    'commercial-induction-cooker',
    'noodle-boiler',
    'commercial-rice-cooker',
    'commercial-microwave',
    'commercial-dishwasher',
  ],
};

export type Room = keyof typeof USUAL_KINDS;

export const ROOMS: Record<'home' | 'commercial', Room[]> = {
  home: ['kitchen', 'living', 'washing', 'house', 'personal'],
  commercial: ['cooling', 'cooking'],
};
