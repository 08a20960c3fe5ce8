import { startPostgres } from './postgres';

/** Vitest's global set-up for the project that runs the backend's tests on PostgreSQL. */
export default function setup(project) {
  const cluster = startPostgres();
  project.config.env = { ...project.config.env, TEST_CLUSTER_URL: cluster.url };
  return cluster.stop;
}
