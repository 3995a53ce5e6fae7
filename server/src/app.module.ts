import { Module, type DynamicModule } from "@nestjs/common";
import { ScheduleModule } from "@nestjs/schedule";
import { AlertsModule } from "./alerts/alerts.module.ts";
import { AuthModule } from "./auth/auth.module.ts";
import { CleanupModule } from "./cleanup/cleanup.module.ts";
import { ComplaintRemindersModule } from "./complaint-reminders/complaint-reminders.module.ts";
import { DailyLogsModule } from "./daily-logs/daily-logs.module.ts";
import { DatabaseModule } from "./database/database.module.ts";
import { ErrorReportsModule } from "./error-reports/error-reports.module.ts";
import { EarningsModule } from "./earnings/earnings.module.ts";
import { HealthModule } from "./health/health.module.ts";
import { IdempotencyKeysModule } from "./idempotency-keys/idempotency-keys.module.ts";
import { MessagesModule } from "./messages/messages.module.ts";
import { MovementsModule } from "./movements/movements.module.ts";
import { NewsModule } from "./news/news.module.ts";
import { OrderComplaintsModule } from "./order-complaints/order-complaints.module.ts";
import { OrdersModule } from "./orders/orders.module.ts";
import { PasskeysModule } from "./passkeys/passkeys.module.ts";
import { PointsOfSaleModule } from "./points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "./products/products.module.ts";
import { ProfileModule } from "./profile/profile.module.ts";
import { ReservationsModule } from "./reservations/reservations.module.ts";
import { ReturnsModule } from "./returns/returns.module.ts";
import { RouteStopsModule } from "./route-stops/route-stops.module.ts";
import { SalesModule } from "./sales/sales.module.ts";
import { SessionsModule } from "./sessions/sessions.module.ts";
import { Settings } from "./settings.ts";
import { StandingOrdersModule } from "./standing-orders/standing-orders.module.ts";
import { StockModule } from "./stock/stock.module.ts";
import { SubscriberComplaintsModule } from "./subscriber-complaints/subscriber-complaints.module.ts";
import { SuggestionsModule } from "./suggestions/suggestions.module.ts";
import { TasksModule } from "./tasks/tasks.module.ts";

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    HealthModule,
    AuthModule,
    SessionsModule,
    PasskeysModule,
    ProfileModule,
    AlertsModule,
    CleanupModule,
    ComplaintRemindersModule,
    DailyLogsModule,
    ErrorReportsModule,
    EarningsModule,
    IdempotencyKeysModule,
    MessagesModule,
    MovementsModule,
    NewsModule,
    OrderComplaintsModule,
    OrdersModule,
    PointsOfSaleModule,
    ProductsModule,
    ReservationsModule,
    ReturnsModule,
    RouteStopsModule,
    SalesModule,
    StandingOrdersModule,
    StockModule,
    SubscriberComplaintsModule,
    SuggestionsModule,
    TasksModule,
  ],
})
export class AppModule {
  static forRoot(settings: Settings): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: Settings, useValue: settings }],
      exports: [Settings],
    };
  }
}
