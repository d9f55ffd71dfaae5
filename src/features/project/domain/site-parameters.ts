import type { Propagation, Station } from './parameters';
import {
  getMobile,
  getPropagation,
  type Project,
  type SiteSetup,
} from './project';
import type { ProjectAction } from './project-actions';

/** Every value that a request from one site depends on, with overrides resolved. */
export interface SiteParameters {
  readonly station: Station;
  readonly rangeM: number;
  readonly propagation: Propagation;
  /** Whether `propagation` overrides the project's, or is the project's. */
  readonly hasOwnPropagation: boolean;
  readonly mobile: Station;
  readonly hasOwnMobile: boolean;
}

export function getSiteParameters(
  project: Project,
  setup: SiteSetup
): SiteParameters {
  return {
    station: setup.station,
    rangeM: setup.rangeM,
    propagation: getPropagation(project, setup),
    hasOwnPropagation: setup.propagation !== null,
    mobile: getMobile(project, setup),
    hasOwnMobile: setup.mobile !== null,
  };
}

/** A `siteId` of null sets the values of the transmitter that is not placed yet. */
export function setSiteParameters(
  siteId: string | null,
  parameters: SiteParameters
): ProjectAction {
  const { propagation, hasOwnPropagation, mobile, hasOwnMobile } = parameters;
  const setup: SiteSetup = {
    station: parameters.station,
    rangeM: parameters.rangeM,
    propagation: hasOwnPropagation ? propagation : null,
    mobile: hasOwnMobile ? mobile : null,
  };
  return (project) => ({
    ...project,
    propagation: hasOwnPropagation ? project.propagation : propagation,
    mobile: hasOwnMobile ? project.mobile : mobile,
    sites: project.sites.map((site) =>
      site.id === siteId ? { ...site, ...setup } : site
    ),
    pendingSetup: siteId === null ? setup : project.pendingSetup,
  });
}
