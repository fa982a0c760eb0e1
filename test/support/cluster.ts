import { startServerProcess } from "./serverProcess";
import { startStack } from "./stack";
import { startTcpProxy } from "./tcpProxy";

/** Two production servers on one database, behind a balancer that alternates between them. */
export async function startCluster() {
  const stack = await startStack({ hasServer: false });
  const servers = await Promise.all([
    startServerProcess(stack.environment),
    startServerProcess(stack.environment),
  ]);
  const balancer = await startTcpProxy(
    servers.map(({ port }) => port),
    Number(stack.environment.PORT),
  );
  return {
    stack,
    servers,
    balancer,
    async restartServer(index: 0 | 1) {
      await servers[index].stopProcess();
      servers[index] = await startServerProcess(stack.environment, { port: servers[index].port });
    },
    async close() {
      balancer.close();
      await Promise.all(servers.map((server) => server.stopProcess()));
      await stack.close();
    },
  };
}
