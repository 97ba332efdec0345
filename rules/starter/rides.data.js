function stores(appStoreId, playId) {
  const store_url_android = `https://play.google.com/store/apps/details?id=${playId}`;
  return {
    store_url: store_url_android,
    store_url_android,
    store_url_ios: `https://apps.apple.com/app/id${appStoreId}`,
  };
}

export const RIDE_PROVIDERS = [
  {
    id: '1b5584dd-2180-5b2e-8391-0349662e37f9',
    name: 'Uber',
    name_ar: 'أوبر',
    order: 1,
    ...stores(368677368, 'com.ubercab'),
    deep_link_template:
      'uber://?action=setPickup&pickup%5Blatitude%5D={pickup_lat}&pickup%5Blongitude%5D={pickup_lng}&dropoff%5Blatitude%5D={dropoff_lat}&dropoff%5Blongitude%5D={dropoff_lng}&dropoff%5Bnickname%5D={dropoff_name}',
  },
  {
    id: '995338e1-3e1d-5024-8480-986aa19a06f7',
    name: 'Karwa Taxi',
    name_ar: 'تاكسي كروة',
    order: 2,
    ...stores(1050410517, 'com.karwatechnologies.karwataxi'),
    deep_link_template: null,
  },
];
