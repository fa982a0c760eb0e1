import { tokenize } from "linkifyjs";

export interface TextSegment {
  text: string;
  href: string | null;
}

/** Only web and mail addresses become links; other schemes stay plain text. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const href = token.isLink ? token.toHref("https") : "";
    return { text: token.toString(), href: /^(https?|mailto):/i.test(href) ? href : null };
  });
}
