import {
  createPageSchema,
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
  type Message,
  type MessageInput,
  type MessageQuery,
  type Page,
} from "@dawnstand/contract";
import { Body, Controller, Get, HttpStatus, Post, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { MessagesService } from "./messages.service.ts";

@Controller("messages")
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Get()
  @RespondsWith(createPageSchema(messageSchema))
  listMessages(
    @Scope() scope: VendorScope,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<Message>> {
    return this.messages.listMessages(scope, query);
  }

  @Post()
  @RespondsWith(messageSchema, HttpStatus.CREATED)
  createMessage(
    @Scope() scope: VendorScope,
    @Body({ schema: messageInputSchema }) input: MessageInput,
  ): Promise<Message> {
    return this.messages.createMessage(scope, input);
  }
}
