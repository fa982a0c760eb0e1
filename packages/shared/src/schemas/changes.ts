import * as z from "zod";

import { callSchema } from "./calls";
import { clientSchema } from "./clients";
import { conversationSchema } from "./conversations";
import { messageSchema } from "./messages";
import { practiceSchema } from "./practices";
import { sessionSchema } from "./sessions";

const changeSetSchema = z
  .object({
    practices: z.array(practiceSchema),
    clients: z.array(clientSchema),
    conversations: z.array(conversationSchema),
    messages: z.array(messageSchema),
    sessions: z.array(sessionSchema),
    calls: z.array(callSchema),
  })
  .partial();
export type ChangeSet = z.infer<typeof changeSetSchema>;

export const changesQuerySchema = z.object({ after: z.coerce.number<number>().int().min(0) });

/** Holds every record whose version is in the range (`after`, `revision`]. */
export const changesPageSchema = z.object({
  changes: changeSetSchema,
  revision: z.number(),
  hasMore: z.boolean(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;
