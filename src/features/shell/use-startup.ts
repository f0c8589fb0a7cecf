import { createContext, use, useEffect, useState } from 'react';
import { problemOf, type Problem } from '../../domain/refusal';
import type { Services } from '../../ports/services';
import { openApp, type AppState } from '../../state/app-state';

export const ServicesContext = createContext<Services | null>(null);

interface Startup {
  readonly app: AppState | null;
  readonly problem: Problem | null;
  readonly retry: () => void;
}

/** Opens the database and the stores. Until that ends there is neither an app nor a problem. */
export function useStartup(): Startup {
  const services = use(ServicesContext);
  const [app, setApp] = useState<AppState | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  useEffect(() => {
    if (!services || problem) return;
    openApp(services).then(setApp, (error: unknown) =>
      setProblem(problemOf(error, 'The app could not start')),
    );
  }, [services, problem]);
  return { app, problem, retry: () => setProblem(null) };
}
