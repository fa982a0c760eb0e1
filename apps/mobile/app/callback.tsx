export { CallbackScreen as default } from "@/features/sign-in/CallbackScreen";
