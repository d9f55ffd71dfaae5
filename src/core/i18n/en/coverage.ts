export const coverageTexts = {
  legendMargin: 'Margin above {sensitivity} dBm',
  legendAbsolute: 'Received power',
  legendCovered: '{area} covered',
  legendNothingCovered: 'Nothing covered',
  legendNothingCoveredText:
    'No point in range reaches the receiver’s sensitivity. Try more height or power.',
  legendTopBand: '{level}+ {unit}',
  legendOptions: 'Coverage options',
  keepForComparison: 'Keep to compare',
  comparisonLimit: 'Up to three can be compared. Remove one to keep another.',
  comparisonName: 'Site {number}',
  comparisonHint: 'Returns the transmitter to this site and its parameters.',
  removeComparison: 'Remove {name}',
  comparisonRemoved: 'Removed “{name}”',
} as const;
