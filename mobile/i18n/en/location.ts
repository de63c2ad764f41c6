export const location = {
  map: 'Map with the pin',
  place: 'Place the pin',
  change: 'Move the pin',
  instruction: 'Move the map until the pin is on the door.',
  confirm: 'Confirm location',
  locate: 'Go to my location',
  rough: 'This is only roughly where you are. Move the map to the door.',
  denied: 'Warraq has no access to your location. Move the map by hand.',
  unavailable: 'Your location could not be found. Move the map by hand.',
};
