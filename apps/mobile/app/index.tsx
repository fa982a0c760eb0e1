export { InboxRedirect as default } from "@/features/frame/InboxRedirect";
