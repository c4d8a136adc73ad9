const REQUIRED_STATES = ['empty', 'loading', 'offline', 'error'];

/** Each route needs a picture, and for each required state either a picture or a reason. */
export function listCoverageFailures({ routeNames, pictures, omittedStates }) {
  return routeNames.flatMap((routeName) => {
    const capturedStates = pictures
      .filter((picture) => picture.routeName === routeName)
      .map(({ state }) => state);
    if (capturedStates.length === 0) return [`Route ${routeName} has no picture.`];

    const explainedStates = omittedStates
      .filter((omission) => omission.reason && omission.routeNames.includes(routeName))
      .flatMap(({ states }) => states);

    return REQUIRED_STATES.flatMap((state) => {
      const isCaptured = capturedStates.includes(state);
      const isExplained = explainedStates.includes(state);
      const isCoveredOnce = isCaptured !== isExplained;
      if (isCoveredOnce) return [];
      const problem = isCaptured ? 'both a picture and' : 'neither a picture nor';
      return [
        `State (${state}) of route ${routeName} has ${problem} a reason in omittedStates.js.`,
      ];
    });
  });
}
