import xmlbuilder from "xmlbuilder";

export interface VoiceVerb {
  name: "Say" | "Gather" | "Dial" | "Number" | "Record" | "Hangup";
  attributes?: Record<string, string | number | boolean | null>;
  /** A string is always text, never markup. */
  content?: string | VoiceVerb[];
}

export const HANGUP: VoiceVerb = { name: "Hangup" };

function appendVerbs(parent: xmlbuilder.XMLElement, verbs: VoiceVerb[]): void {
  for (const { name, attributes = {}, content = [] } of verbs) {
    const element = parent.element(name, attributes);
    if (typeof content === "string") element.text(content);
    else appendVerbs(element, content);
  }
}

export function renderResponse(...verbs: VoiceVerb[]): string {
  const response = xmlbuilder.create("Response", {
    encoding: "UTF-8",
    invalidCharReplacement: " ",
  });
  appendVerbs(response, verbs);
  return response.end();
}

export function buildSay(text: string): VoiceVerb {
  return { name: "Say", content: text };
}

/** Asks for one key press and hangs up without it, which distinguishes a person from a voicemail. */
export function renderKeyPrompt(prompt: string, actionUrl: string): string {
  return renderResponse(
    {
      name: "Gather",
      attributes: { numDigits: 1, timeout: 6, action: actionUrl, method: "POST" },
      content: [buildSay(prompt)],
    },
    HANGUP,
  );
}
