import assert from 'node:assert/strict';

export function assertClose(actual, expected, tolerance, label = 'value') {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${label}: expected ${expected} ± ${tolerance}, got ${actual}`
  );
}

export function assertAtLeast(actual, minimum, label = 'value') {
  assert.ok(
    actual >= minimum,
    `${label}: expected at least ${minimum}, got ${actual}`
  );
}

export function assertAtMost(actual, maximum, label = 'value') {
  assert.ok(
    actual <= maximum,
    `${label}: expected at most ${maximum}, got ${actual}`
  );
}
