import { createUniqueName } from './names';
import type { Route } from './project';
import type { ProjectAction } from './project-actions';
import { findRoute, listRouteNames } from './route';

/** Numbers a name that is taken. The caller checks `countFreeRouteSlots` and `findRouteProblem`. */
export function addRoutes(routes: readonly Route[]): ProjectAction {
  return (project) =>
    routes.reduce(
      (current, route) => ({
        ...current,
        routes: [
          ...current.routes,
          {
            ...route,
            name: createUniqueName(route.name, listRouteNames(current)),
          },
        ],
      }),
      project
    );
}

export function renameRoute(routeId: string, name: string): ProjectAction {
  return (project) => {
    const target = findRoute(project, routeId);
    if (!target || target.name === name) return project;
    return {
      ...project,
      routes: project.routes.map((route) =>
        route === target ? { ...route, name } : route
      ),
    };
  };
}

export function removeRoute(routeId: string): ProjectAction {
  return (project) =>
    findRoute(project, routeId)
      ? {
          ...project,
          routes: project.routes.filter(({ id }) => id !== routeId),
        }
      : project;
}
