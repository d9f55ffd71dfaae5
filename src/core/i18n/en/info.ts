export const infoTexts = {
  infoTitle: 'Privacy and credits',
  infoLink: 'Privacy and data credits',
  privacy: 'Privacy',
  privacyNoTrackingTitle: 'No account, no tracking',
  privacyNoTrackingText:
    'Ridgelink has no analytics or advertising, and never asks for your location.',
  privacyStorageTitle: 'Your values stay here',
  privacyStorageText:
    'Settings and projects are stored on this device, and on iPhone in its backups. Results last until the app closes.',
  privacyServerTitle: 'What the server sees',
  privacyServerText:
    'Positions and radio values go to the server in Settings when you compute, add sites or check links. When you zoom in on coverage, so does the area on screen. Over http they are not encrypted.',
  privacyMapTitle: 'What Mapbox sees',
  privacyMapText:
    'Mapbox serves the map, so it sees your IP address and the area on screen, and counts usage for billing. Its telemetry is off.',
  credits: 'Credits',
  creditMapbox: 'Map © Mapbox',
  creditOpenStreetMap: 'Map data © OpenStreetMap',
  creditGeoNames: 'GeoNames places, CC BY 4.0',
  creditInter: 'Inter typeface, SIL OFL',
  creditLucide: 'Lucide icons, ISC',
  creditsFooter:
    'Terrain and propagation come from the server in Settings. Longley-Rice is by NTIA; P.1812 and P.530 are by the ITU-R. The World Magnetic Model is by NOAA and the British Geological Survey.',
  linkOpenFailed: 'No browser could open {url}',
} as const;
