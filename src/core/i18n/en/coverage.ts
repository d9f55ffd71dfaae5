export const coverageTexts = {
  legendMargin: 'Margin above {sensitivity} dBm',
  legendAbsolute: 'Received power',
  legendCovered: '{area} covered',
  legendNothingCovered: 'Nothing covered',
  legendNothingCoveredText:
    'No point in range reaches the receiver’s sensitivity. Try more height or power.',
  legendTopBand: '{level}+ {unit}',
  legendOptions: 'Coverage options',
  siteComputing: 'Computing…',
  siteCoveredArea: '{area} within {range}',
} as const;
