export { ConsoleLayout as default } from "@/features/frame/ConsoleLayout";
