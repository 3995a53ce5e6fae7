import { Global, Module, type OnModuleInit } from "@nestjs/common";
import { TypeOrmModule, type TypeOrmModuleOptions } from "@nestjs/typeorm";
import { DataSource, MigrationExecutor } from "typeorm";
import { Settings } from "../settings.ts";
import { CoalescingSocket } from "./coalescing-socket.ts";
import { createDataSourceOptions } from "./data-source-options.ts";
import { WriteScheduler } from "./write-scheduler.ts";
import { WriteTransactions } from "./write-transactions.ts";

const NETWORK_MARGIN_MS = 500;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;

async function createModuleOptions(settings: Settings): Promise<TypeOrmModuleOptions> {
  const options = await createDataSourceOptions(settings.databaseUrl, {
    max: settings.databasePoolSize,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    connectionTimeoutMillis: settings.databaseTimeoutMs,
    statement_timeout: settings.databaseTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Covers a database that stops answering. Only in pipeline mode does pg then close the
    // connection, instead of returning it to the pool with the query outstanding.
    query_timeout: settings.databaseTimeoutMs + NETWORK_MARGIN_MS,
    pipeline: true,
    stream: () => new CoalescingSocket(),
  });
  return { ...options, toRetry: () => false };
}

@Global()
@Module({
  imports: [TypeOrmModule.forRootAsync({ inject: [Settings], useFactory: createModuleOptions })],
  providers: [WriteScheduler, WriteTransactions],
  exports: [WriteTransactions],
})
export class DatabaseModule implements OnModuleInit {
  constructor(private readonly dataSource: DataSource) {}

  async onModuleInit(): Promise<void> {
    const pending = await new MigrationExecutor(this.dataSource).getPendingMigrations();
    if (pending.length > 0) {
      throw new Error(`The database lacks ${pending.length} migrations. Run "npm run migrate".`);
    }
  }
}
