export const routesTexts = {
  routeLimit: 'A project holds up to {limit} routes. Delete one first.',
  routeWithoutLength: 'A route needs two different points.',
  routeTooLong:
    'A route can be up to {limit} long, and this one is {length}. Split it into shorter routes.',
} as const;
