import { type CompanionLink, companionLinkSchema } from "@longlead/shared/schemas/companion";
import { readJson, writeJson } from "@longlead/shared/storage/keyValue";
import { type ReactElement, useState, useSyncExternalStore } from "react";

import { HomeScreen } from "./HomeScreen";
import { LinkScreen } from "./LinkScreen";
import { openStorage } from "./services/storage";

const LINK_KEY = "link";
const linkStorage = openStorage("device");
const readLink = (): CompanionLink | undefined =>
  readJson(linkStorage, LINK_KEY, companionLinkSchema);

function addHashListener(listener: () => void): () => void {
  addEventListener("hashchange", listener);
  return () => removeEventListener("hashchange", listener);
}

export function App(): ReactElement {
  const [link, setLink] = useState(readLink);
  const [wasUnlinked, setWasUnlinked] = useState(false);
  // An invite's link carries its code in the fragment.
  const invitedCode = useSyncExternalStore(addHashListener, () => location.hash.slice(1));
  const clearInvitedCode = (): void => location.replace("#");

  function storeLink(newLink: CompanionLink): void {
    writeJson(linkStorage, LINK_KEY, newLink);
    setLink(newLink);
    clearInvitedCode();
  }

  function dropLink(): void {
    // Another tab may have just stored the link that replaced this one.
    if (readLink()?.token === link?.token) linkStorage.remove(LINK_KEY);
    setLink(readLink());
    setWasUnlinked(true);
  }

  if (link && !invitedCode)
    return <HomeScreen key={link.token} link={link} onAccessLost={dropLink} />;
  return (
    <LinkScreen
      key={invitedCode}
      initialCode={invitedCode}
      wasUnlinked={wasUnlinked}
      onLinked={storeLink}
      onCancel={link && clearInvitedCode}
    />
  );
}
