import {
  collectedReservationSchema,
  collectionInputSchema,
  holdUndoInputSchema,
  idParamsSchema,
  releaseInputSchema,
  reservationInputSchema,
  reservationListSchema,
  reservationSchema,
  type CollectionInput,
  type HoldUndoInput,
  type IdParams,
  type ReleaseInput,
  type ReservationInput,
} from "@dawnstand/contract";
import { Body, Controller, Get, HttpStatus, Param, Post } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { ReservationWritesService } from "./reservation-writes.service.ts";
import { ReservationsService } from "./reservations.service.ts";

@Controller("reservations")
export class ReservationsController {
  constructor(
    private readonly reservations: ReservationsService,
    private readonly writes: ReservationWritesService,
  ) {}

  @Get()
  @RespondsWith(reservationListSchema)
  listReservations(@Scope() scope: VendorScope) {
    return this.reservations.listReservations(scope);
  }

  @Post()
  @RespondsWith(reservationSchema, HttpStatus.CREATED)
  createReservation(
    @Scope() scope: VendorScope,
    @Body({ schema: reservationInputSchema }) body: ReservationInput,
  ) {
    return this.writes.createReservation(scope, body);
  }

  @Post(":id/collect")
  @RespondsWith(collectedReservationSchema)
  collectEdition(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: collectionInputSchema }) body: CollectionInput,
  ) {
    return this.writes.collectEdition(scope, id, body);
  }

  @Post(":id/release")
  @RespondsWith(reservationSchema)
  releaseEditions(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: releaseInputSchema }) body: ReleaseInput,
  ) {
    return this.writes.releaseEditions(scope, id, body);
  }

  @Post(":id/undo")
  @RespondsWith(collectedReservationSchema)
  undoTap(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: holdUndoInputSchema }) body: HoldUndoInput,
  ) {
    return this.writes.undoTap(scope, id, body);
  }
}
