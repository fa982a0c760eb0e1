import { apiRoutes } from "@longlead/server/http/routes";
import type { Endpoint } from "@longlead/shared/api/endpoint";
import { companionRequestSchemas, staffRequestSchemas } from "@longlead/shared/realtime/events";
import { callSchema } from "@longlead/shared/schemas/calls";
import { clientSchema, vcprSchema } from "@longlead/shared/schemas/clients";
import { companionMessageSchema } from "@longlead/shared/schemas/companion";
import { conversationSchema } from "@longlead/shared/schemas/conversations";
import { messageSchema } from "@longlead/shared/schemas/messages";
import { memberSchema, practiceSchema } from "@longlead/shared/schemas/practices";
import { admissionSchema } from "@longlead/shared/schemas/room";
import { sessionSchema } from "@longlead/shared/schemas/sessions";
import * as z from "zod";

export const API_REFERENCE_URL = new URL("../../docs/api-reference.md", import.meta.url);

const RECORD_SCHEMAS = {
  Practice: practiceSchema,
  Member: memberSchema,
  Client: clientSchema,
  Vcpr: vcprSchema,
  Conversation: conversationSchema,
  Message: messageSchema,
  CompanionMessage: companionMessageSchema,
  VideoSession: sessionSchema,
  Admission: admissionSchema,
  CallLog: callSchema,
};

function formatType(schema: z.core.JSONSchema._JSONSchema): string {
  if (typeof schema === "boolean") return "unknown";
  const { title, type, items, properties, required = [] } = schema;
  const variants = schema.anyOf ?? schema.oneOf;
  const literals = schema.const === undefined ? schema.enum : [schema.const];
  if (title) return title;
  if (variants) return variants.map(formatType).join(" | ");
  if (literals) return literals.map((value) => JSON.stringify(value)).join(" | ");
  if (items) return `[${[items].flat().map(formatType).join(", ")}]`;
  if (!properties) return schema.format ?? [type ?? "unknown"].flat().join(" | ");
  const fields = Object.entries(properties).map(
    ([name, field]) => `${name}${required.includes(name) ? "" : "?"}: ${formatType(field)}`,
  );
  return `{ ${fields.join(", ")} }`;
}

/** Records appear by name, except the one that `expandedName` names. */
function formatSchema(
  schema: z.ZodType | string,
  io: "input" | "output",
  expandedName = "",
): string {
  if (typeof schema === "string") return schema;
  const jsonSchema = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
    override(node) {
      const [name] =
        Object.entries(RECORD_SCHEMAS).find(([, record]) => record === node.zodSchema) ?? [];
      if (name && name !== expandedName) node.jsonSchema.title = name;
    },
  });
  return `\`${formatType(jsonSchema)}\``;
}

function formatEndpoint({
  method,
  path,
  access,
  summary,
  query,
  body,
  response,
}: Endpoint): string {
  const details = [
    query && `- Query: ${formatSchema(query, "input")}`,
    body && `- Body: ${formatSchema(body, "input")}`,
    `- Answer: ${formatSchema(response, "output")}`,
  ];
  return `### ${method} ${path}\n\n${summary}. Access: ${access}.\n\n${details.filter(Boolean).join("\n")}`;
}

function formatList(schemas: Record<string, z.ZodType>, io: "input" | "output"): string {
  return Object.entries(schemas)
    .map(([name, schema]) => `- **${name}** ${formatSchema(schema, io, name)}`)
    .join("\n");
}

export function buildApiReference(): string {
  const sections = [
    "# API reference",
    "Generated from the zod schemas by `npm run docs:api`. [API](api.md) explains access levels, errors and events.",
    "## Records",
    formatList(RECORD_SCHEMAS, "output"),
    "## Staff socket requests",
    formatList(staffRequestSchemas, "input"),
    "## Companion socket requests",
    formatList(companionRequestSchemas, "input"),
    "## Routes, under /api",
    ...apiRoutes.map(({ endpoint }) => formatEndpoint(endpoint)),
  ];
  return `${sections.join("\n\n")}\n`;
}
