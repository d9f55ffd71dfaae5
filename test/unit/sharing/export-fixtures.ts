import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { DEFAULT_SETTINGS } from '@/features/app-settings/domain/app-settings';
import { createLinkResult } from '@/features/link/domain/link-result';
import {
  createLinkInput,
  resolveLink,
  reverseLink,
} from '@/features/link/domain/link-selection';
import { updateNodes } from '@/features/network/domain/network-node';
import { summarizeNetwork } from '@/features/network/domain/network-summary';
import {
  addResults,
  listPendingPairs,
} from '@/features/network/domain/pair-budgets';
import { createLinkReport } from '@/features/sharing/presentation/link-report';

import { createLinkResponse } from '../../support/link-fixtures';
import {
  createNamedSite,
  createTestProject,
  SERVER,
  VALLEY,
} from '../../support/project-fixtures';

const REPORT_TIME = new Date('2027-01-11T12:00:00Z');

/** Along a meridian, 0.01° apart. */
export function createSites(siteCount) {
  return Array.from({ length: siteCount }, (_, index) =>
    createNamedSite(`Node ${index}`, { lat: 37 + index / 100, lon: -105 })
  );
}

/** A project of `sites` alone. `getResult(from, to)` gives each direction's result, or undefined for none. */
export function createSource({
  sites,
  settings,
  getResult = () => ({ rxDbm: -80 }),
  ...projectChanges
}) {
  const project = createTestProject({
    transmitterPosition: null,
    sites,
    ...projectChanges,
  });
  const nodes = updateNodes([], project, SERVER);
  const pairs = listPendingPairs(nodes, new Map());
  const results = pairs.map(([from, to]) =>
    getResult(nodes[from].siteId, nodes[to].siteId)
  );
  const budgets = addResults(new Map(), nodes, pairs, results);
  return {
    project,
    network: { nodes, budgets, summary: summarizeNetwork(nodes, budgets) },
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

/** The link from SUMMIT to a tap at VALLEY. `response` and `talkBack` hold changes to each direction's response. */
export function createOpenLink({ response, talkBack, ...projectChanges } = {}) {
  const project = createTestProject(projectChanges);
  const link = resolveLink(project, { type: 'tap', position: VALLEY });
  const createResult = (direction, changes) =>
    createLinkResult(
      createLinkInput(project, direction, SERVER),
      createLinkResponse(changes)
    );
  return {
    link,
    result: createResult(link, response),
    talkBack: talkBack ? createResult(reverseLink(link), talkBack) : null,
  };
}

export function createReport({ settings, time, ...changes } = {}) {
  return createLinkReport(
    createOpenLink(changes),
    { ...DEFAULT_SETTINGS, ...settings },
    time ?? REPORT_TIME
  );
}

/** Throws for a document that is not well-formed. */
export function parseXml(text) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(text, 'text/xml');
}
