import {
  MAX_GRID_CELL_COUNT,
  type Raster as WireRaster,
} from '@ridgelink/protocol';
import type { MultiPolygon, Polygon } from 'geojson';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import {
  type CoverageResult,
  isSiteResultCurrent,
  type ResultsBySiteId,
} from '@/features/coverage/domain/coverage-result';
import {
  decodeRaster,
  type Raster,
  resampleRaster,
} from '@/features/coverage/domain/raster';
import {
  type NetworkNode,
  updateNodes,
} from '@/features/network/domain/network-node';
import {
  type DirectedBudget,
  findBudget,
  isBudgetCurrent,
  type PairBudgets,
} from '@/features/network/domain/pair-budgets';
import {
  createSitePlan,
  type PropagationServer,
} from '@/features/project/domain/plan';
import { createPlanKey } from '@/features/project/domain/plan-request';
import type { Project } from '@/features/project/domain/project';

// Only current results are saved, so each one's plan follows from the project. They refer to
// sites by their index in the project, because opening a file replaces every ID.

/** Cells are saved to 0.01 dB. */
const STEPS_PER_DB = 100;

interface SavedOrigin {
  /** An ISO 8601 time. */
  readonly savedAt: string;
  /** Those of the server that computed the result. Its address is never saved. */
  readonly capabilities: readonly string[];
}

export interface SavedSweep extends SavedOrigin {
  readonly siteIndex: number;
  readonly rangeRingM: number;
  readonly warnings: readonly string[];
  readonly missingTerrain: Polygon | MultiPolygon | null;
  readonly raster: WireRaster;
}

interface SavedBudget extends Pick<DirectedBudget, 'marginDb' | 'messages'> {
  readonly transmitterIndex: number;
  readonly receiverIndex: number;
}

export interface SavedLinks extends SavedOrigin {
  readonly budgets: readonly SavedBudget[];
}

export interface SavedResults {
  readonly sweeps: readonly SavedSweep[];
  readonly links: SavedLinks | null;
}

interface BudgetedNetwork {
  readonly nodes: readonly NetworkNode[];
  readonly budgets: PairBudgets;
}

/** Stands for the server that computed a saved result. Nothing is ever sent to it. */
function createSavedServer({ capabilities }: SavedOrigin): PropagationServer {
  return { url: '', capabilities };
}

/** A plain loop, since a full project has two million cells. */
function roundCells(cellsDbm: Float64Array): (number | null)[] {
  const rounded = new Array<number | null>(cellsDbm.length);
  for (let index = 0, count = cellsDbm.length; index < count; index++) {
    const cellDbm = cellsDbm[index]!;
    rounded[index] = Number.isNaN(cellDbm)
      ? null
      : Math.round(cellDbm * STEPS_PER_DB) / STEPS_PER_DB;
  }
  return rounded;
}

function encodeRaster(source: Raster): WireRaster {
  // A disc of cells within the protocol's limit can span a larger square.
  const grid =
    source.rxDbm.length > MAX_GRID_CELL_COUNT
      ? resampleRaster(source, Math.floor(Math.sqrt(MAX_GRID_CELL_COUNT)))
      : source;
  return {
    south: grid.southWest.lat,
    west: grid.southWest.lon,
    cellSizeDeg: grid.cellSizeDeg,
    rowCount: grid.rowCount,
    columnCount: grid.columnCount,
    rxDbm: roundCells(grid.rxDbm),
  };
}

/** A result that came from a file keeps its own date. */
export function saveSweeps(
  project: Project,
  results: ResultsBySiteId,
  server: PropagationServer | null,
  savedAt: string,
  slicer: TimeSlicer
): Promise<SavedSweep[]> {
  const sweptSites = project.sites.filter((site) =>
    isSiteResultCurrent(results[site.id], project, site, server)
  );
  return slicer.map(sweptSites, (site) => {
    const result = results[site.id]!;
    return {
      siteIndex: project.sites.indexOf(site),
      savedAt: result.savedAt ?? savedAt,
      capabilities: result.plan.server.capabilities,
      rangeRingM: result.rangeRingM,
      warnings: result.warnings,
      missingTerrain: result.missingTerrain,
      raster: encodeRaster(result.grid),
    };
  });
}

/** Each sweep is of a site of `project` that transmits. */
export function restoreSweeps(
  project: Project,
  sweeps: readonly SavedSweep[]
): ResultsBySiteId {
  const entries = sweeps.map((sweep): [string, CoverageResult] => {
    const site = project.sites[sweep.siteIndex]!;
    const plan = createSitePlan(project, site, createSavedServer(sweep))!;
    const grid = decodeRaster(sweep.raster, site.position.lon);
    const result = {
      plan,
      planKey: createPlanKey(plan),
      grid,
      outline: null,
      missingTerrain: sweep.missingTerrain,
      rangeRingM: sweep.rangeRingM,
      warnings: sweep.warnings,
      savedAt: sweep.savedAt,
    };
    return [site.id, result];
  });
  return Object.fromEntries(entries);
}

/** Null if no direction has a current budget. */
export async function saveLinks(
  project: Project,
  { nodes, budgets }: BudgetedNetwork,
  savedAt: string,
  slicer: TimeSlicer
): Promise<SavedLinks | null> {
  const siteIndices = new Map(
    project.sites.map(({ id }, siteIndex) => [id, siteIndex])
  );
  const budgetsByNode = await slicer.map(nodes, (transmitter) =>
    nodes.flatMap((receiver) => {
      const budget = findBudget(budgets, transmitter, receiver);
      if (!budget || !isBudgetCurrent(budget, transmitter, receiver)) return [];
      return {
        transmitterIndex: siteIndices.get(transmitter.siteId)!,
        receiverIndex: siteIndices.get(receiver.siteId)!,
        marginDb: budget.marginDb,
        messages: budget.messages,
      };
    })
  );
  const savedBudgets = budgetsByNode.flat();
  if (savedBudgets.length === 0) return null;
  const capabilities = nodes[0]?.server?.capabilities ?? [];
  return { savedAt, capabilities, budgets: savedBudgets };
}

/** Each budget is between two visible sites of `project`. */
export function restoreLinks(project: Project, links: SavedLinks) {
  const server = createSavedServer(links);
  const nodes = updateNodes([], project, server);
  const nodesById = new Map(nodes.map((node) => [node.siteId, node]));
  const getNode = (siteIndex: number) =>
    nodesById.get(project.sites[siteIndex]!.id)!;

  const budgets = new Map(
    nodes.map(({ siteId }) => [siteId, new Map<string, DirectedBudget>()])
  );
  for (const { transmitterIndex, receiverIndex, ...values } of links.budgets) {
    const { siteId, transmitKey } = getNode(transmitterIndex);
    const { siteId: receiverId, receiveKey } = getNode(receiverIndex);
    budgets
      .get(siteId)!
      .set(receiverId, { transmitKey, receiveKey, ...values });
  }
  return { origin: { server, savedAt: links.savedAt }, budgets };
}
