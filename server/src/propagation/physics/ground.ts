import type { GroundType, Polarization } from '@ridgelink/protocol';

import {
  type Complex,
  computeSquaredMagnitude,
  computeSquareRoot,
  divideComplex,
} from './complex';

interface GroundConstants {
  readonly relativePermittivity: number;
  readonly conductivitySPerM: number;
}

export const GROUND_CONSTANTS: Record<GroundType, GroundConstants> = {
  average: { relativePermittivity: 15, conductivitySPerM: 0.005 },
  poor: { relativePermittivity: 4, conductivitySPerM: 0.001 },
  good: { relativePermittivity: 25, conductivitySPerM: 0.02 },
  'fresh-water': { relativePermittivity: 80, conductivitySPerM: 0.01 },
  'sea-water': { relativePermittivity: 80, conductivitySPerM: 5 },
};

/** A wave of one frequency and polarization over one kind of ground. */
export interface GroundWave {
  readonly freqMHz: number;
  readonly polarization: Polarization;
  readonly ground: GroundConstants;
}

/**
 * Normalized surface impedance at grazing angle ψ: `sqrt(ε − cos²ψ)`, divided by ε for vertical
 * polarization, where `ε = εr + j·18000·σ/f` is the complex relative permittivity.
 */
export function computeSurfaceImpedance(
  { freqMHz, polarization, ground }: GroundWave,
  grazingSine = 0
): Complex {
  const permittivity = {
    re: ground.relativePermittivity,
    im: (18_000 * ground.conductivitySPerM) / freqMHz,
  };
  const root = computeSquareRoot({
    re: permittivity.re - (1 - grazingSine * grazingSine),
    im: permittivity.im,
  });
  return polarization === 'V' ? divideComplex(root, permittivity) : root;
}

/** Fresnel reflection coefficient of smooth ground, `(sin ψ − Z) / (sin ψ + Z)`. */
export function computeReflectionCoefficient(
  impedance: Complex,
  grazingSine: number
): Complex {
  return divideComplex(
    { re: grazingSine - impedance.re, im: -impedance.im },
    { re: grazingSine + impedance.re, im: impedance.im }
  );
}

/** Loss relative to the direct ray of its sum with a ray reflected by `scale · coefficient` and delayed by `phaseRad`. */
export function computeTwoRayLossDb(
  coefficient: Complex,
  scale: number,
  phaseRad: number
): number {
  const field = {
    re: Math.cos(phaseRad) + scale * coefficient.re,
    im: -Math.sin(phaseRad) + scale * coefficient.im,
  };
  return -10 * Math.log10(computeSquaredMagnitude(field));
}
