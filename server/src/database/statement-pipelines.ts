import type { Pool, PoolClient } from "pg";

const POOL_SHARE_OF_ONE_STATEMENT = 0.2;

interface Pipeline {
  readonly client: Promise<PoolClient>;
  queryCount: number;
}

/** The failure of a connection also rejects its queries, which is where it is handled. */
function ignoreError(): void {}

/**
 * Runs the concurrent executions of one statement on a few of the pool's connections, each behind
 * the other. A slow or blocked statement then cannot take the whole pool, and a quick one runs on
 * PostgreSQL processes that do not sleep in between.
 */
export class StatementPipelines {
  private readonly pipelines = new Set<Pipeline>();

  constructor(private readonly pool: Pool) {}

  async runQuery<Result>(sendQuery: (client: PoolClient) => Promise<Result>): Promise<Result> {
    const pipeline = this.findPipelineToJoin() ?? this.openPipeline();
    pipeline.queryCount += 1;
    let client: PoolClient | undefined;
    try {
      client = await pipeline.client;
      return await sendQuery(client);
    } finally {
      pipeline.queryCount -= 1;
      if (pipeline.queryCount === 0) {
        this.pipelines.delete(pipeline);
        client?.off("error", ignoreError).release();
      }
    }
  }

  private findPipelineToJoin(): Pipeline | undefined {
    if (this.pipelines.size < this.pool.options.max * POOL_SHARE_OF_ONE_STATEMENT) return undefined;
    return [...this.pipelines].reduce((a, b) => (a.queryCount <= b.queryCount ? a : b));
  }

  private openPipeline(): Pipeline {
    const client = this.pool.connect().then((connected) => connected.on("error", ignoreError));
    const pipeline = { client, queryCount: 0 };
    this.pipelines.add(pipeline);
    return pipeline;
  }
}
